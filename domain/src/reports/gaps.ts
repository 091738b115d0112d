import type { Closure } from '../api/closures';
import type { Area, Shift } from '../api/plants';
import type { AreaGap, GapReason } from '../api/reports';
import type { Schedule } from '../api/schedules';
import { coversShift, isWorkingDay } from '../planning/workingCalendar';
import type { PlantDate } from '../time/dates';
import type { Layer } from '../vocabulary';
import { counted } from '../words';

/** The gravest first. */
export const GAP_REASON_LABELS: Record<GapReason, string> = {
  missed: 'Missed',
  no_questions: 'No questions',
  no_schedule: 'No schedule',
  not_planned: 'No audit was planned',
  not_running: 'Not running',
  still_open: 'Still open',
};

export function gravestFirst(a: AreaGap, b: AreaGap): number {
  const reasons = Object.keys(GAP_REASON_LABELS);
  return reasons.indexOf(a.reason) - reasons.indexOf(b.reason);
}

export function describeGap({ reason, missed }: AreaGap): string {
  return reason === 'missed' ? `${counted(missed, 'audit')} missed` : GAP_REASON_LABELS[reason];
}

export interface ScheduleHistory extends Pick<Schedule, 'areaId' | 'layer' | 'active' | 'shiftIds'> {
  createdOn: PlantDate;
  /** When the oldest of the questions that it can draw was written. */
  questionsSince: PlantDate | null;
}

/** What explains a period without an audit. Areas and shifts include deactivated ones. */
export interface PlantSetup {
  areas: readonly Area[];
  shifts: readonly Shift[];
  closures: readonly Closure[];
  schedules: readonly ScheduleHistory[];
}

export function scheduleOf(setup: PlantSetup, areaId: string, layer: Layer): ScheduleHistory | undefined {
  return setup.schedules.find((schedule) => schedule.areaId === areaId && schedule.layer === layer);
}

export function shiftsCovered(setup: PlantSetup, schedule: ScheduleHistory | undefined): Shift[] {
  if (!schedule?.active) return [];
  return setup.shifts.filter(({ id, active }) => active && coversShift(schedule, id));
}

/** Why a schedule made no audit on some dates. */
export function whyUnplanned(
  setup: PlantSetup,
  schedule: ScheduleHistory | undefined,
  dates: readonly PlantDate[],
): GapReason {
  if (!schedule?.active) return 'no_schedule';
  const { areaId, createdOn, questionsSince } = schedule;
  const scheduled = dates.filter((date) => date >= createdOn);
  if (scheduled.length === 0) return 'no_schedule';
  if (!questionsSince || scheduled.every((date) => date < questionsSince)) return 'no_questions';
  const calendar = { shifts: shiftsCovered(setup, schedule), closures: setup.closures };
  if (calendar.shifts.length === 0) return 'no_schedule';
  return scheduled.some((date) => isWorkingDay(calendar, areaId, date)) ? 'not_planned' : 'not_running';
}

/** The audits of an area and layer that has no completed one. */
export interface UndoneAudits {
  areaId: string;
  layer: Layer;
  missed: number;
  open: number;
  excused: number;
}

export function gapReason(setup: PlantSetup, audits: UndoneAudits, dates: readonly PlantDate[]): GapReason {
  if (audits.missed > 0) return 'missed';
  if (audits.open > 0) return 'still_open';
  if (audits.excused > 0) return 'not_running';
  return whyUnplanned(setup, scheduleOf(setup, audits.areaId, audits.layer), dates);
}
