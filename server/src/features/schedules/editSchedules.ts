import { randomUUID } from 'node:crypto';
import {
  type Area,
  type BulkScheduleInput,
  fieldRefusal,
  type LayerPlan,
  type Page,
  type Schedule,
  type ScheduleChange,
  type ScheduleInput,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import { onePage } from '../../db/paging';
import type { PlantScope } from '../../db/plantTransaction';
import { requireIds } from '../../db/references';
import { found } from '../../db/sql';
import type { MemberContext } from '../../http/route';
import { editPlan } from '../planning/replan';
import { requireStaffing } from './assignees';
import { listSchedules } from './queries';
import { saveSchedules } from './saveSchedules';

async function requireActiveAreas(tx: Knex, field: string, ids: string[]): Promise<void> {
  await requireIds(tx, 'areas', field, ids);
  const inactive = await tx<Area>('areas').whereIn('id', ids).where({ active: false }).first('name');
  if (inactive) throw fieldRefusal('invalid', field, `${inactive.name} is inactive. Make it active first.`);
}

export function addSchedule(scope: PlantScope, input: ScheduleInput): Promise<Schedule> {
  return editPlan(scope, async () => {
    await requireActiveAreas(scope.tx, 'areaId', [input.areaId]);
    await requireStaffing(scope.tx, input);
    const schedule = { ...input, id: randomUUID(), plantId: scope.plant.id };
    await saveSchedules(scope, [schedule]);
    return schedule;
  });
}

export function changeSchedule(context: MemberContext, change: ScheduleChange): Promise<Schedule> {
  const { tx, id } = context;
  return editPlan(context, async () => {
    const { createdAt, ...stored } = found((await listSchedules(tx)).find((schedule) => schedule.id === id));
    await requireIds(tx, 'areas', 'areaId', [change.areaId]);
    const moved = (['layer', 'areaId'] as const).find((field) => change[field] !== stored[field]);
    if (moved)
      throw fieldRefusal(
        'invalid',
        moved,
        'A schedule keeps its layer and area. Switch it off and add another.',
      );
    await requireStaffing(tx, change);
    const schedule = { ...stored, ...change };
    await saveSchedules(context, [schedule]);
    return schedule;
  });
}

/** Each area starts its rotations one person further on. Otherwise one person would have every area at once. */
function staggered(plan: LayerPlan, place: number): LayerPlan {
  const turned = (ids: string[]): string[] => [
    ...ids.slice(place % ids.length),
    ...ids.slice(0, place % ids.length),
  ];
  return {
    ...plan,
    assigneeIds: turned(plan.assigneeIds),
    shiftAssignees: plan.shiftAssignees.map((list) => ({ ...list, assigneeIds: turned(list.assigneeIds) })),
  };
}

/** Gives new areas the schedules of another. Call it inside `editPlan`. */
export async function copySchedules(scope: PlantScope, fromAreaId: string, areaIds: string[]): Promise<void> {
  const plans = (await listSchedules(scope.tx)).filter(
    ({ areaId, active }) => active && areaId === fromAreaId,
  );
  const copies = areaIds.flatMap((areaId, place) =>
    plans.map((plan) => ({ ...staggered(plan, place + 1), areaId, id: randomUUID(), plantId: plan.plantId })),
  );
  await saveSchedules(scope, copies);
}

/** Gives the schedules that it wrote. */
export function scheduleInBulk(scope: PlantScope, input: BulkScheduleInput): Promise<Page<Schedule>> {
  const { tx, plant } = scope;
  return editPlan(scope, async () => {
    await requireActiveAreas(tx, 'areaIds', input.areaIds);
    for (const [index, plan] of input.layers.entries()) await requireStaffing(tx, plan, `layers[${index}].`);

    const existing = new Map((await listSchedules(tx)).map(({ id, layer, areaId }) => [layer + areaId, id]));
    const items = input.areaIds.flatMap((areaId, place) =>
      input.layers.flatMap((plan) => {
        const id = existing.get(plan.layer + areaId);
        return id && !input.replaceExisting
          ? []
          : { ...staggered(plan, place), areaId, id: id ?? randomUUID(), plantId: plant.id };
      }),
    );
    await saveSchedules(scope, items);
    return onePage(items);
  });
}
