import { type Finding, FINDING_PREFIX } from '@tierwalk/domain';
import { lookUp } from '../../db/sql';
import { areaNameOf, questionTextOf } from '../../db/subselects';

/** A finding, as notices tell of it: without its answer, which may name an operator. */
export interface Subject extends Pick<Finding, 'id' | 'questionId' | 'ownerId' | 'dueDate' | 'areaName'> {
  label: string;
  /** Its question, and under it "F-142 · Press 2 · High · due Fri 6 Nov". */
  description: string;
}

/** SQL for the subject of each finding `f` in `:findingIds`. */
export const SUBJECTS = `
  select f.id, f.question_id, f.owner_id, f.due_date, label, area_name,
    ${questionTextOf('f')} || chr(10) ||
      concat_ws(' · ', label, area_name, initcap(f.severity), to_char(f.due_date, '"due" Dy FMDD Mon')) as description
  from ${lookUp('findings', 'id', ':findingIds')} f,
    lateral (select '${FINDING_PREFIX}' || f.number as label, ${areaNameOf('f.area_id')} as area_name) named`;
