import { fieldRefusal, type Schedule } from '@tierwalk/domain';
import { onDuplicate } from '../../db/clashes';
import type { PlantScope } from '../../db/plantTransaction';
import { recordset, sql } from '../../db/sql';

function assigneeRows({ id, assigneeIds, shiftAssignees }: Schedule) {
  return [{ shiftId: null, assigneeIds }, ...shiftAssignees]
    .flatMap((list) => list.assigneeIds.map((userId) => ({ scheduleId: id, shiftId: list.shiftId, userId })))
    .map((row, position) => ({ ...row, position }));
}

/** Creates or replaces schedules by id. Call it inside `editPlan`. */
export async function saveSchedules({ tx, now }: PlantScope, schedules: readonly Schedule[]): Promise<void> {
  const assignees = schedules.flatMap(assigneeRows);
  await sql(
    tx,
    `insert into schedules select * from json_populate_recordset(null::schedules, :schedules)
     on conflict (plant_id, id) do update
       set question_count = excluded.question_count, shift_ids = excluded.shift_ids, active = excluded.active`,
    { schedules: recordset(schedules.map((schedule) => ({ ...schedule, createdAt: now }))) },
  ).catch(onDuplicate(fieldRefusal('schedule_exists', 'areaId')));
  await tx('schedule_assignees')
    .whereIn(
      'scheduleId',
      schedules.map(({ id }) => id),
    )
    .delete();
  await sql(
    tx,
    `insert into schedule_assignees (schedule_id, position, shift_id, user_id)
     select schedule_id, position, shift_id, user_id from json_populate_recordset(null::schedule_assignees, :assignees)`,
    { assignees: recordset(assignees) },
  );
}
