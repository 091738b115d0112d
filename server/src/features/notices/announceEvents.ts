import {
  byId,
  type Finding,
  type FindingEvent,
  findingLabel,
  SEVERITY_LABELS,
  unique,
} from '@tierwalk/domain';
import type { PlantScope } from '../../db/plantTransaction';
import { prepared } from '../../db/sql';
import { type NewNotice, notify } from './notify';

interface Subject extends Pick<
  Finding,
  'id' | 'number' | 'severity' | 'ownerId' | 'dueDate' | 'areaName' | 'questionText'
> {
  /** The active members of the teams that its question alerts today. */
  teamMemberIds: string[];
}

const loadSubjects = prepared<Subject>(
  'notice_subjects',
  `select f.id, f.number, f.severity, f.owner_id, f.due_date,
     (select name from areas where id = f.area_id) as area_name,
     (select text from question_versions where question_id = f.question_id and version = f.question_version)
       as question_text,
     array(
       select m.user_id from team_members m join users u on u.id = m.user_id
       where u.active and m.team_id = any((
         select alert_team_ids from question_versions where question_id = f.question_id
         order by version desc limit 1)::uuid[])) as team_member_ids
   from findings f where f.id = any(:findingIds)`,
);

function noticesFor(event: FindingEvent, finding: Subject): NewNotice[] {
  const { areaName, ownerId } = finding;
  const label = findingLabel(finding.number);
  const about = {
    occasion: event.id,
    findingId: finding.id,
    body: `${finding.questionText}\n${label} · ${areaName} · ${SEVERITY_LABELS[finding.severity]} · due ${finding.dueDate}`,
  };
  if (event.kind === 'owner')
    return [{ ...about, userId: ownerId, kind: 'assigned', title: `${label} in ${areaName} is now yours` }];
  if (event.kind === 'corrected')
    return [
      { ...about, userId: ownerId, kind: 'corrected', title: `The answer behind ${label} was corrected` },
    ];
  return unique([ownerId, ...finding.teamMemberIds]).map((userId) => ({
    ...about,
    userId,
    kind: 'failed',
    title: `Check failed in ${areaName}`,
  }));
}

export async function announceEvents(scope: PlantScope, events: readonly FindingEvent[]): Promise<void> {
  const news = events.filter(({ kind }) => kind === 'opened' || kind === 'owner' || kind === 'corrected');
  if (news.length === 0) return;
  const subjects = byId(await loadSubjects(scope.tx, { findingIds: news.map(({ findingId }) => findingId) }));
  await notify(
    scope,
    news.flatMap((event) => {
      const finding = subjects.get(event.findingId);
      return finding ? noticesFor(event, finding) : [];
    }),
  );
}
