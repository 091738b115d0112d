import { WEEKDAYS, type ShiftInput } from '@tierwalk/domain';

type Hours = Omit<ShiftInput, 'weekdays'>;

const DAY = { name: 'Day', start: '06:00', end: '14:00' };
const SWING = { name: 'Swing', start: '14:00', end: '22:00' };
const NIGHT = { name: 'Night', start: '22:00', end: '06:00' };

export const THREE_SHIFTS: Hours[] = [DAY, SWING, NIGHT];

export const SHIFT_PATTERNS: { label: string; shifts: Hours[] }[] = [
  { label: '1 shift', shifts: [{ name: 'Day', start: '07:00', end: '15:30' }] },
  { label: '2 shifts', shifts: [DAY, SWING] },
  { label: '3 shifts', shifts: THREE_SHIFTS },
  {
    label: '2 × 12 h',
    shifts: [
      { ...DAY, end: '18:00' },
      { ...NIGHT, start: '18:00' },
    ],
  },
];

export const WORKING_WEEKS = [WEEKDAYS, WEEKDAYS.slice(0, 5), WEEKDAYS.slice(0, 6)];

export function workedOn(shifts: readonly Hours[], weekdays: readonly number[] = WEEKDAYS): ShiftInput[] {
  return shifts.map((shift) => ({ ...shift, weekdays: [...weekdays] }));
}

const hoursOf = (shifts: readonly Hours[]): string => shifts.map(({ start, end }) => start + end).join();

/** The label of the pattern that has these hours, whatever the shifts are called. */
export function patternOf(shifts: readonly Hours[]): string | undefined {
  return SHIFT_PATTERNS.find((pattern) => hoursOf(pattern.shifts) === hoursOf(shifts))?.label;
}
