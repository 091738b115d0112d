import { type Question, Refusal } from '@tierwalk/domain';
import { requireIds } from '../../db/references';
import { recordset, sql } from '../../db/sql';
import type { ActorScope } from '../../http/route';

/** Stores each question as the version that it names, which must be its first or its next. Call it inside `editPlan`. */
export async function saveVersions(
  { tx, actor, now }: ActorScope,
  questions: readonly Question[],
): Promise<void> {
  await requireIds(
    tx,
    'areas',
    'areaIds',
    questions.flatMap(({ areaIds }) => areaIds),
  );
  await requireIds(
    tx,
    'teams',
    'alertTeamIds',
    questions.flatMap(({ alertTeamIds }) => alertTeamIds),
  );
  const saved = await sql(
    tx,
    `with given as (select * from json_populate_recordset(null::question_versions, :versions)),
     advanced as (
       insert into questions (id, version) select question_id, version from given
       on conflict (plant_id, id) do update set version = excluded.version
         where questions.version = excluded.version - 1
       returning id)
     insert into question_versions select * from given where question_id in (select id from advanced) returning 1`,
    {
      versions: recordset(
        questions.map(({ id, ...version }) => ({
          ...version,
          questionId: id,
          createdAt: now,
          createdBy: actor.id,
        })),
      ),
    },
  );
  if (saved.length < questions.length) throw new Refusal('stale_question');
}
