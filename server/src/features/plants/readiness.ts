import type { PlantReadiness, UnassignedAudits } from '@tierwalk/domain';
import type { PlantScope } from '../../db/plantTransaction';
import { found, sql } from '../../db/sql';

export async function describeReadiness({ tx, now }: PlantScope): Promise<PlantReadiness> {
  const [steps] = await sql<Omit<PlantReadiness, 'unassigned'>>(
    tx,
    `select exists (select from questions) as has_questions,
       (select count(*) > 1 from users where active) as has_colleagues,
       exists (select from schedules) as has_schedules,
       exists (select from schedules s join audits a on a.schedule_id = s.id) as has_audits`,
  );
  const unassigned = await sql<UnassignedAudits>(
    tx,
    `select schedule_id, layer, area_id, count(*) from audits
     where window_end > :now and assignee_id is null and status = 'scheduled' and cancelled_at is null
     group by schedule_id, layer, area_id order by min(window_end), (select position from areas where id = area_id)`,
    { now },
  );
  return { ...found(steps), unassigned };
}
