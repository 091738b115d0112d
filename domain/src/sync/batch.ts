import type { User } from '../api/accounts';
import type { Answer } from '../api/answers';
import type { Finding, FindingEvent } from '../api/findings';
import type { Question } from '../api/questions';
import { type IssuedAudit, wasIssuedTo } from '../planning/reconcile';
import { Refusal } from '../refusals';
import type { Check } from '../rules/results';
import type { PlantDate } from '../time/dates';
import type { Instant } from '../time/instants';

/** The questions of one draw, and beside them the version of each. */
export interface Draw {
  id: string;
  questionIds: string[];
  versions: number[];
}

export interface StoredAnswer extends Answer {
  answeredOn: PlantDate;
  /** False for a revision that another has replaced, and for a fail that came after completion. */
  isCurrent: boolean;
  /** Tells a retry from another body under the same id. */
  fingerprint: string;
}

export interface StoredFinding extends Pick<
  Finding,
  'id' | 'questionId' | 'answerId' | 'severity' | 'dueDate' | 'status' | 'openedAt'
> {
  openedOn: PlantDate;
  /** On a new finding, the owner that the device asked for. The store falls back from one who is not active. */
  ownerId: string | null;
  containedAt: Instant | null;
}

/** One audit with everything recorded against it. Each list is oldest first. */
export interface AuditLedger {
  audit: IssuedAudit;
  draws: Draw[];
  answers: StoredAnswer[];
  findings: StoredFinding[];
}

export interface BatchChanges {
  audits: Set<IssuedAudit>;
  answers: StoredAnswer[];
  replacedAnswerIds: string[];
  openedFindings: StoredFinding[];
  changedFindings: Set<StoredFinding>;
  events: FindingEvent[];
}

export type JudgedQuestion = Check & Pick<Question, 'id' | 'version' | 'text' | 'severity'>;

/** What one request's items are judged against. Recording an item updates it and notes what to store. */
export interface SyncBatch {
  actor: Pick<User, 'id' | 'role'>;
  now: Instant;
  accessEndsAt: Instant;
  auditorsMayExcuse: boolean;
  ledgers: ReadonlyMap<string, AuditLedger>;
  /** By `versionKey`. */
  questions: ReadonlyMap<string, JudgedQuestion>;
  /** By client id. */
  answers: Map<string, StoredAnswer>;
  changes: BatchChanges;
  dateAt: (instant: Instant) => PlantDate;
  newId: () => string;
  digest: (text: string) => string;
}

export function noChanges(): BatchChanges {
  return {
    audits: new Set(),
    answers: [],
    replacedAnswerIds: [],
    openedFindings: [],
    changedFindings: new Set(),
    events: [],
  };
}

export function versionKey(questionId: string, version: number): string {
  return `${questionId}@${version}`;
}

export function ledgerOf(batch: SyncBatch, auditId: string): AuditLedger {
  const ledger = batch.ledgers.get(auditId);
  if (!ledger) throw new Refusal('not_found');
  return ledger;
}

export function ownLedger(batch: SyncBatch, auditId: string): AuditLedger {
  const ledger = ledgerOf(batch, auditId);
  if (!wasIssuedTo(ledger.audit, batch.actor.id)) throw new Refusal('not_your_audit');
  return ledger;
}

export function changeAudit(batch: SyncBatch, audit: IssuedAudit, change: Partial<IssuedAudit>): void {
  batch.changes.audits.add(Object.assign(audit, change));
}

/** An audit begun before the plant's access ended may finish and sync. */
export function refuseIfExpired({ now, accessEndsAt }: SyncBatch, begunAt: Instant): void {
  if (now >= accessEndsAt && begunAt >= accessEndsAt) throw new Refusal('plant_expired');
}
