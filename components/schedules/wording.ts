import {
  counted,
  rotationsOf,
  type Layer,
  type LayerPlan,
  type ScheduleOutlook,
  type ScheduleWarning,
  type Shift,
} from '@tierwalk/domain';
import type { Option } from '@/components/ui/options';

/** "By shift · 3 people", "Rotation of 4" or one name, counting only those among `eligible` who get a turn. */
export function describeAssignees(
  plan: LayerPlan,
  shifts: readonly Shift[],
  eligible: readonly Option[],
): string {
  const ids = rotationsOf({ shifts }, plan).flat();
  const people = eligible.filter(({ value }) => ids.includes(value));
  if (plan.shiftAssignees.length > 0) return `By shift · ${counted(people.length, 'person', 'people')}`;
  return people.length > 1 ? `Rotation of ${people.length}` : (people[0]?.label ?? 'Unassigned');
}

export function describeWarning(
  warning: ScheduleWarning,
  layer: Layer,
  { bankCount, alwaysAskCount }: ScheduleOutlook,
): { title: string; message: string } {
  switch (warning) {
    case 'no_questions':
      return {
        title: `No questions for ${layer} here`,
        message: `Audits begin as soon as the question bank has an active ${layer} question for this area.`,
      };
    case 'no_shifts':
      return { title: 'Covers no active shift', message: 'Choose the shifts that it should cover.' };
    case 'nobody_eligible':
      return {
        title: 'Needs an assignee',
        message: `An audit with nobody to walk it will be missed. Choose active people who hold ${layer}.`,
      };
    case 'crowded_out':
      return {
        title: 'Always-ask questions crowd out the rest',
        message: `Every audit is full with ${counted(alwaysAskCount, 'always-ask question')}, which leaves no room for the other ${bankCount - alwaysAskCount}. Ask more questions per audit, or end some in the question bank.`,
      };
  }
}
