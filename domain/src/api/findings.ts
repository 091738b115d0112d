import type { PlantDate } from '../time/dates';
import type { Instant } from '../time/instants';
import type { FindingStatus, Layer, Severity } from '../vocabulary';

export interface Finding {
  id: string;
  plantId: string;
  number: number;
  auditId: string;
  answerId: string;
  questionId: string;
  questionText: string;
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
  closedAt: Instant | null;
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
