import { describeDay, type Finding, findingLabel, SEVERITY_LABELS } from '@tierwalk/domain';
import { lookUp, prepared } from '../../db/sql';
import { areaNameOf, questionTextOf } from '../../db/subselects';

/** A finding, as notices tell of it: without its answer, which may name an operator. */
export interface Subject extends Pick<
  Finding,
  'id' | 'number' | 'severity' | 'ownerId' | 'dueDate' | 'areaName' | 'questionText'
> {
  /** The active members of the teams that its question alerts today. */
  teamMemberIds: string[];
}

export const loadSubjects = prepared<Subject>(
  'notice_subjects',
  `select f.id, f.number, f.severity, f.owner_id, f.due_date,
     ${areaNameOf('f.area_id')} as area_name,
     ${questionTextOf('f')} as question_text,
     array(
       select m.user_id from team_members m join users u on u.id = m.user_id
       where u.active and m.team_id = any((
         select alert_team_ids from question_versions where question_id = f.question_id
         order by version desc limit 1)::uuid[])) as team_member_ids
   from ${lookUp('findings', 'id', ':findingIds')} f`,
);

export function describeSubject({ questionText, number, areaName, severity, dueDate }: Subject): string {
  return `${questionText}\n${findingLabel(number)} · ${areaName} · ${SEVERITY_LABELS[severity]} · due ${describeDay(dueDate)}`;
}
