import * as yup from 'yup';
import { AUDIT_STATUSES, LAYERS } from '../vocabulary';
import type { Answer } from './answers';
import type { Audit, WalkableAudit } from './audits';
import { field } from './fields';
import type { Finding } from './findings';
import { pageQuery } from './paging';
import type { Question } from './questions';

export interface ListedAudit extends Audit {
  areaName: string;
  /** Who submitted it, else who started it, else its assignee. Null when it is unassigned. */
  personId: string | null;
  personName: string | null;
  findingCount: number;
}

export interface AuditRecord extends ListedAudit, WalkableAudit {
  /** Answers that are not current, oldest first: corrected ones, and fails that arrived after Submit. */
  revisions: Answer[];
  /** Versions that were answered on a device that held another draw. */
  otherQuestions: Question[];
  findings: Finding[];
  /** Everyone whom the audit and its answers name, by id. */
  names: Record<string, string>;
}

export const auditFilters = yup.object({
  from: field.date(),
  to: field.endDate(),
  layer: field.choice(LAYERS),
  area: field.id(),
  person: field.id(),
  status: field.choice(AUDIT_STATUSES),
  unassigned: yup.boolean(),
});
export type AuditFilters = yup.InferType<typeof auditFilters>;

export const auditsQuery = auditFilters
  .concat(pageQuery)
  .shape({ sort: field.choice(['newest', 'oldest'] as const).default('newest') });
export type AuditsQuery = yup.InferType<typeof auditsQuery>;
