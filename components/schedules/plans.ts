import {
  type Area,
  mayAudit,
  type Layer,
  type LayerPlan,
  type Schedule,
  type Shift,
  type User,
} from '@tierwalk/domain';
import type { Href } from 'expo-router';
import { personOptions, type Option } from '@/components/ui/options';

const USUAL_QUESTION_COUNT = 10;

/** The editor of a layer and area's schedule, whether or not there is one yet. */
export function scheduleHref({ layer, areaId }: { layer: Layer; areaId: string }): Href {
  return { pathname: '/schedules/edit', params: { layer, area: areaId } };
}

export function auditorOptions(people: readonly User[], layer: Layer): Option[] {
  return personOptions(people.filter((person) => mayAudit(person, layer)));
}

/** Where only one person holds the layer, it is theirs. */
export function newPlan(layer: Layer, people: readonly User[]): LayerPlan {
  const eligible = auditorOptions(people, layer).map(({ value }) => value);
  return {
    layer,
    assigneeIds: eligible.length === 1 ? eligible : [],
    questionCount: USUAL_QUESTION_COUNT,
    active: true,
    shiftIds: null,
    shiftAssignees: [],
  };
}

/** A saved plan without the people and shifts that have since gone, and with a list for each shift if it goes by shift. */
export function editablePlan(
  saved: LayerPlan,
  people: readonly User[],
  activeShifts: readonly Shift[],
): LayerPlan {
  const { layer, questionCount, active } = saved;
  const eligible = new Set(auditorOptions(people, layer).map(({ value }) => value));
  const stillEligible = (ids: string[] = []): string[] => ids.filter((id) => eligible.has(id));
  const listed = saved.shiftAssignees.length > 0 ? activeShifts : [];
  return {
    layer,
    questionCount,
    active,
    assigneeIds: stillEligible(saved.assigneeIds),
    shiftIds: saved.shiftIds?.filter((shiftId) => activeShifts.some(({ id }) => id === shiftId)) ?? null,
    shiftAssignees: listed.map(({ id }) => ({
      shiftId: id,
      assigneeIds: stillEligible(saved.shiftAssignees.find(({ shiftId }) => shiftId === id)?.assigneeIds),
    })),
  };
}

/** Whose turn comes first is left out, since scheduling several areas starts each with someone else. */
function planKey({ layer, questionCount, active, shiftIds, assigneeIds, shiftAssignees }: LayerPlan): string {
  const byShift = shiftAssignees.flatMap((list) => list.assigneeIds.map((id) => list.shiftId + id));
  return [layer, questionCount, active, ...[...(shiftIds ?? []), ...assigneeIds, ...byShift].sort()].join();
}

/** The active areas that have the same schedule as this one, its own among them. */
export function areasScheduledLike(
  plan: LayerPlan,
  schedules: readonly Schedule[],
  areas: readonly Area[],
): string[] {
  const alike = new Set(
    schedules.filter((other) => planKey(other) === planKey(plan)).map(({ areaId }) => areaId),
  );
  return areas.filter(({ id, active }) => active && alike.has(id)).map(({ id }) => id);
}
