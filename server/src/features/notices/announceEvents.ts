import { type FindingEvent, type NoticeKind, unique } from '@tierwalk/domain';
import type { PlantScope } from '../../db/plantTransaction';
import { prepared, recordset } from '../../db/sql';
import { SUBJECTS } from './subjects';

/** The events that an owner is told of. A title is a `format()` of the finding's label and its area. */
const NEWS: Partial<Record<FindingEvent['kind'], { kind: NoticeKind; title: string; alertsTeams: boolean }>> =
  {
    opened: { kind: 'failed', title: 'Check failed in %2$s', alertsTeams: true },
    owner: { kind: 'assigned', title: '%s in %s is now yours', alertsTeams: false },
    corrected: { kind: 'corrected', title: 'The answer behind %s was corrected', alertsTeams: false },
  };

// One statement: sync holds the plant's lock on finding numbers meanwhile, and a round trip would double that time.
// The teams are those that the question alerts today.
const announce = prepared(
  'announce_events',
  `insert into notices (user_id, kind, occasion, title, body, finding_id, at)
   select told.user_id, news.kind, news.occasion, format(news.title, s.label, s.area_name), s.description, s.id, :now
   from rows from (
       json_to_recordset(:news) as (occasion text, finding_id uuid, kind text, title text, alerts_teams boolean)
     ) with ordinality news
     join (${SUBJECTS}) s on s.id = news.finding_id,
     lateral (
       select s.owner_id as user_id
       union
       select m.user_id from team_members m join users u on u.id = m.user_id
       where news.alerts_teams and u.active and m.team_id = any((
         select alert_team_ids from question_versions where question_id = s.question_id
         order by version desc limit 1)::uuid[])) told
   order by news.ordinality`,
);

export async function announceEvents(
  { tx, now }: PlantScope,
  events: readonly FindingEvent[],
): Promise<void> {
  const news = events
    .filter(({ kind }) => kind in NEWS)
    .map(({ id, findingId, kind }) => ({ occasion: id, findingId, ...NEWS[kind] }));
  const findingIds = unique(news.map(({ findingId }) => findingId));
  if (news.length > 0) await announce(tx, { now, findingIds, news: recordset(news) });
}
