import { type Shift, weekdayName, WEEKDAYS } from '@tierwalk/domain';

/** "Every day", "Mon–Fri" or "Mon, Wed". */
export function describeWeekdays(weekdays: readonly number[]): string {
  const days = WEEKDAYS.filter((day) => weekdays.includes(day));
  if (days.length === WEEKDAYS.length) return 'Every day';
  const [first, last] = [Math.min(...days), Math.max(...days)];
  const isRun = days.length > 2 && last - first + 1 === days.length;
  return isRun ? `${weekdayName(first)}–${weekdayName(last)}` : days.map(weekdayName).join(', ');
}

/** "Day shift" */
export const shiftTitle = ({ name }: Shift): string => (/shift/i.test(name) ? name : `${name} shift`);
