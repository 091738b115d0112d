import type { LayerPlan, ScheduleOutlook, ScheduleWarning } from '../api/schedules';
import type { PlantDate } from '../time/dates';
import { type DrawableQuestion, isAlwaysAsked } from './draw';
import { isEligible, type PlanningBasis } from './generate';
import { coversShift } from './workingCalendar';

type Staffing = Pick<PlanningBasis, 'shifts' | 'people'>;

/** The lists of people that a schedule's audits go to: for L1, one for each shift that it covers. */
export function rotationsOf({ shifts }: Pick<Staffing, 'shifts'>, schedule: LayerPlan): string[][] {
  if (schedule.layer !== 'L1') return [schedule.assigneeIds];
  return shifts
    .filter(({ id }) => coversShift(schedule, id))
    .map(({ id }) => {
      const own = schedule.shiftAssignees.find(({ shiftId }) => shiftId === id)?.assigneeIds;
      return own?.length ? own : schedule.assigneeIds;
    });
}

/** Whether each of its audits would have an assignee. */
export function isStaffed(staffing: Staffing, schedule: LayerPlan): boolean {
  return rotationsOf(staffing, schedule).every((ids) =>
    ids.some((id) => isEligible(staffing, id, schedule.layer)),
  );
}

/** `bank` holds the questions that qualify for the schedule. */
export function scheduleOutlook(
  staffing: Staffing,
  schedule: LayerPlan,
  bank: readonly DrawableQuestion[],
  today: PlantDate,
): ScheduleOutlook {
  const alwaysAskCount = bank.filter((question) => isAlwaysAsked(question, today)).length;

  const warnings: ScheduleWarning[] = [];
  if (bank.length === 0) warnings.push('no_questions');
  if (rotationsOf(staffing, schedule).length === 0) warnings.push('no_shifts');
  if (!isStaffed(staffing, schedule)) warnings.push('nobody_eligible');
  if (alwaysAskCount >= schedule.questionCount && bank.length > alwaysAskCount) warnings.push('crowded_out');
  return { bankCount: bank.length, alwaysAskCount, warnings: schedule.active ? warnings : [] };
}
