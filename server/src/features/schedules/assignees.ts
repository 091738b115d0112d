import { fieldRefusal, type Layer, mayAudit, type ScheduleChange, type User } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { requireIds } from '../../db/references';
import { findPeople } from '../users/queries';

export function requireEligible(person: User, layer: Layer, field: string): void {
  if (mayAudit(person, layer)) return;
  const why = person.active ? `does not hold ${layer}` : 'has been deactivated';
  throw fieldRefusal('invalid', field, `${person.displayName} ${why}. Choose someone else.`);
}

/** Refuses shifts that are not this plant's, and people who may not audit the layer. `path` precedes the fields' names. */
export async function requireStaffing(
  tx: Knex,
  { layer, assigneeIds, shiftIds, shiftAssignees = [] }: Omit<ScheduleChange, 'areaId'>,
  path = '',
): Promise<void> {
  await requireIds(tx, 'shifts', `${path}shiftIds`, shiftIds ?? []);
  await requireIds(
    tx,
    'shifts',
    `${path}shiftAssignees`,
    shiftAssignees.map(({ shiftId }) => shiftId),
  );
  const lists = [
    { field: `${path}assigneeIds`, ids: assigneeIds },
    ...shiftAssignees.map((list, index) => ({
      field: `${path}shiftAssignees[${index}].assigneeIds`,
      ids: list.assigneeIds,
    })),
  ];
  for (const { field, ids } of lists)
    for (const person of await findPeople(tx, field, ids)) requireEligible(person, layer, field);
}
