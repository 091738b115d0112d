import type { Instant, Schedule } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { sql } from '../../db/sql';

export interface StoredSchedule extends Schedule {
  createdAt: Instant;
}

export function listSchedules(tx: Knex): Promise<StoredSchedule[]> {
  return sql(
    tx,
    `with lists as (
       select schedule_id, shift_id, array_agg(user_id order by position) as user_ids, min(position) as position
       from schedule_assignees group by schedule_id, shift_id)
     select s.*,
       coalesce(min(l.user_ids) filter (where l.shift_id is null), '{}') as assignee_ids,
       coalesce(
         json_agg(json_build_object('shiftId', l.shift_id, 'assigneeIds', l.user_ids) order by l.position)
           filter (where l.shift_id is not null),
         '[]') as shift_assignees
     from schedules s left join lists l on l.schedule_id = s.id
     group by s.plant_id, s.id order by s.id`,
  );
}
