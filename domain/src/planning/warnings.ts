import type { LayerPlan, ScheduleOutlook, ScheduleWarning } from '../api/schedules';
import type { PlantDate } from '../time/dates';
import { type DrawableQuestion, isAlwaysAsked } from './draw';
import { isEligible, type PlanningBasis } from './generate';

type Staffing = Pick<PlanningBasis, 'shifts' | 'people'>;

/** The lists of people that a schedule's audits go to: for L1, one for each shift that it covers. */
function rotationsOf({ shifts }: Staffing, schedule: LayerPlan): string[][] {
  if (schedule.layer !== 'L1') return [schedule.assigneeIds];
  return shifts
    .filter(({ id }) => schedule.shiftIds?.includes(id) ?? true)
    .map(({ id }) => {
      const own = schedule.shiftAssignees.find(({ shiftId }) => shiftId === id)?.assigneeIds;
      return own?.length ? own : schedule.assigneeIds;
    });
}

/** `bank` holds the questions that qualify for the schedule. */
export function scheduleOutlook(
  staffing: Staffing,
  schedule: LayerPlan,
  bank: readonly DrawableQuestion[],
  today: PlantDate,
): ScheduleOutlook {
  const rotations = rotationsOf(staffing, schedule);
  const isStaffed = (ids: string[]): boolean => ids.some((id) => isEligible(staffing, id, schedule.layer));
  const alwaysAskCount = bank.filter((question) => isAlwaysAsked(question, today)).length;

  const warnings: ScheduleWarning[] = [];
  if (bank.length === 0) warnings.push('no_questions');
  if (rotations.length === 0) warnings.push('no_shifts');
  if (!rotations.every(isStaffed)) warnings.push('nobody_eligible');
  if (alwaysAskCount >= schedule.questionCount && bank.length > alwaysAskCount) warnings.push('crowded_out');
  return { bankCount: bank.length, alwaysAskCount, warnings: schedule.active ? warnings : [] };
}
