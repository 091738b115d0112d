import * as yup from 'yup';
import { LIMITS } from '../limits';
import { Refusal } from '../refusals';
import { isNote } from '../rules/findings';
import type { PlantDate } from '../time/dates';
import type { Instant } from '../time/instants';
import {
  type Cause,
  CAUSES,
  FINDING_STATUSES,
  type FindingStatus,
  type Layer,
  LAYERS,
  SEVERITIES,
  type Severity,
} from '../vocabulary';
import type { Answer } from './answers';
import { field } from './fields';
import { pageQuery } from './paging';
import type { Question } from './questions';

export interface Finding {
  id: string;
  plantId: string;
  number: number;
  auditId: string;
  answerId: string;
  questionId: string;
  questionVersion: number;
  questionText: string;
  /** What was measured, as "4.8 bar". Null unless the question takes a number. */
  reading: string | null;
  areaId: string;
  areaName: string;
  layer: Layer;
  severity: Severity;
  ownerId: string;
  ownerName: string;
  dueDate: PlantDate;
  status: FindingStatus;
  overdue: boolean;
  openedAt: Instant;
  openedOn: PlantDate;
  containedAt: Instant | null;
  closedAt: Instant | null;
  cause: Cause | null;
  afterPhotoId: string | null;
}

export interface FindingEvent {
  id: string;
  findingId: string;
  kind: 'opened' | 'moved' | 'owner' | 'due_date' | 'corrected';
  /** Null on the first event. Equal to `to` on an event that is no move. */
  from: FindingStatus | null;
  to: FindingStatus;
  /** What changed: user ids for `owner`, dates for `due_date`, answer values for `corrected`. */
  oldValue: string | null;
  newValue: string | null;
  note: string;
  byUserId: string;
  at: Instant;
}

/** Whether a closed finding's fix held in its area's next audits. */
export interface Recheck {
  findingId: string;
  questionId: string;
  areaId: string;
  wanted: number;
  /** Passes since it was closed, before any fail. */
  held: number;
  failedFindingId: string | null;
}

/** An event with the names that its history shows. */
export interface NamedEvent extends FindingEvent {
  byName: string;
  /** The owners before and after, on a change of owner. */
  oldName: string | null;
  newName: string | null;
}

export interface FindingDetail extends Finding {
  /** At the version answered. */
  question: Question;
  answer: Answer;
  events: NamedEvent[];
  recheck: (Recheck & { failedFindingNumber: number | null }) | null;
  /** Whether the caller may open the audit that it came from. */
  auditReadable: boolean;
}

export interface FindingCounts {
  unclosed: number;
  /** Unclosed, and owned by the caller. */
  mine: number;
  overdue: number;
}

export const FINDING_STATUS_FILTERS = [...FINDING_STATUSES, 'unclosed', 'all'] as const;

export const findingFilters = yup.object({
  status: field.choice(FINDING_STATUS_FILTERS),
  owner: field.id(),
  area: field.id(),
  severity: field.choice(SEVERITIES),
  overdue: yup.boolean(),
  /** Only those whose fail has not been corrected to a pass. */
  standing: yup.boolean(),
  question: field.id(),
  layer: field.choice(LAYERS),
  /** The category that the question has today. */
  category: field.text(LIMITS.name),
  cause: field.choice(CAUSES),
  /** The plant dates on which it may have opened. */
  from: field.date(),
  to: field.endDate(),
  q: field.text(LIMITS.search),
});
export type FindingFilters = yup.InferType<typeof findingFilters>;

export const findingsQuery = findingFilters
  .concat(pageQuery)
  .shape({ sort: field.choice(['newest', 'due'] as const).default('newest') });
export type FindingsQuery = yup.InferType<typeof findingsQuery>;

export const reassignInput = yup.object({ ownerId: field.id(), dueDate: field.date() });
export type ReassignInput = yup.InferType<typeof reassignInput>;

const recheckCount = yup.number().typeError('Enter a number').integer().min(0).max(LIMITS.rechecks);

/** The note is judged by `moveRefusal`. The last three fields count only when closing. */
export const moveInput = yup.object({
  to: field.choice(FINDING_STATUSES).required(),
  from: field.choice(FINDING_STATUSES).nullable(),
  note: field.optionalText(LIMITS.note),
  cause: field.choice(CAUSES).nullable(),
  afterPhotoId: field.id().nullable(),
  /** In how many of the area's next audits the question is asked again. */
  recheckCount: recheckCount.nullable(),
});
export type MoveInput = yup.InferType<typeof moveInput>;

/** The same for the form, which says that a note is missing before anything is sent. */
export const moveForm = moveInput.shape({
  note: field.optionalText(LIMITS.note).test('note', new Refusal('note_required').message, isNote),
  recheckCount: recheckCount.required('Enter a number'),
});
export type MoveForm = yup.InferType<typeof moveForm>;

export const eraseOperatorInput = yup.object({
  operatorName: field.text(LIMITS.operatorName).required('Enter the operator’s name'),
});
