import * as yup from 'yup';
import type { PlantDate } from '../time/dates';
import type { Instant } from '../time/instants';
import type { AuditWindow } from '../time/windows';
import type { AuditStatus, Layer } from '../vocabulary';
import type { Answer } from './answers';
import { field } from './fields';
import type { Finding } from './findings';
import { pageQuery } from './paging';
import type { Question } from './questions';

export interface Audit extends AuditWindow {
  id: string;
  scheduleId: string;
  layer: Layer;
  areaId: string;
  shiftId: string | null;
  assigneeId: string | null;
  periodKey: string;
  /** The first and last plant date of its period. Both are the shift's date for L1. */
  periodStart: PlantDate;
  periodEnd: PlantDate;
  status: AuditStatus;
  drawId: string | null;
  startedAt: Instant | null;
  startedBy: string | null;
  completedAt: Instant | null;
  completedBy: string | null;
  /** It was submitted inside its window, and reached the server after it. */
  syncedLate: boolean;
  cancelledAt: Instant | null;
  /** An excuse stays on record when an answer voids it. It is in force only while the status is `excused`. */
  excusedAt: Instant | null;
  excusedBy: string | null;
  excuseReason: string | null;
  /** Set when an admin handed it to its assignee. */
  handedAt: Instant | null;
  handedBy: string | null;
  handedFrom: string | null;
}

export type KnownFinding = Pick<
  Finding,
  'id' | 'number' | 'auditId' | 'questionId' | 'status' | 'ownerId' | 'dueDate'
>;

/** An audit with all that a device needs to walk it. */
export interface WalkableAudit extends Audit {
  /** At the versions drawn, in the order asked. Empty until it is drawn. */
  questions: Question[];
  /** The current answer to each question that has one. */
  answers: Answer[];
  /** While it is unfinished: the unclosed findings of its questions in its area, oldest first. */
  unclosedFindings: KnownFinding[];
}

export const myAuditsQuery = pageQuery.concat(yup.object({ from: field.date(), to: field.endDate() }));
export type MyAuditsQuery = yup.InferType<typeof myAuditsQuery>;
