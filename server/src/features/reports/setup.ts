import {
  type Instant,
  type PlantDate,
  type PlantSetup,
  qualifies,
  type Question,
  type ScheduleHistory,
} from '@tierwalk/domain';
import type { PlantScope } from '../../db/plantTransaction';
import { sql } from '../../db/sql';
import { listAreas, listShifts } from '../plants/queries';
import { LATEST_VERSIONS } from '../questions/queries';
import type { StoredSchedule } from '../schedules/queries';

/** SQL for when the question `q` was first written. */
export const WRITTEN_AT =
  '(select created_at from question_versions where question_id = q.id and version = 1)';

type DatedQuestion = Pick<Question, 'active' | 'areaIds' | 'layers'> & { writtenAt: Instant };

async function loadSchedules({ tx, zone }: PlantScope): Promise<ScheduleHistory[]> {
  const dateOf = (instant: Instant): PlantDate => zone.wallTimeAt(instant).date;
  const questions = await sql<DatedQuestion>(
    tx,
    `select v.active, v.area_ids, v.layers, min(${WRITTEN_AT}) as written_at
     from ${LATEST_VERSIONS} where v.active group by 1, 2, 3 order by written_at`,
  );
  const schedules = await tx<StoredSchedule>('schedules').select(
    'areaId',
    'layer',
    'active',
    'shiftIds',
    'createdAt',
  );
  return schedules.map(({ createdAt, ...schedule }) => {
    const oldest = questions.find((question) => qualifies(question, schedule.layer, schedule.areaId));
    return {
      ...schedule,
      createdOn: dateOf(createdAt),
      questionsSince: oldest ? dateOf(oldest.writtenAt) : null,
    };
  });
}

export async function loadSetup(scope: PlantScope): Promise<PlantSetup> {
  const { tx } = scope;
  return {
    areas: await listAreas(tx),
    shifts: await listShifts(tx),
    closures: await tx('closures').orderBy(['from', 'reason']),
    schedules: await loadSchedules(scope),
  };
}
