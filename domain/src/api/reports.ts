import * as yup from 'yup';
import type { DateRange, PlantDate } from '../time/dates';
import type { Instant } from '../time/instants';
import { type Layer, LAYERS } from '../vocabulary';
import { field } from './fields';
import type { Finding, Recheck } from './findings';

export const reportFilters = yup.object({
  from: field.date(),
  to: field.endDate(),
  layer: field.choice(LAYERS),
});
export type ReportFilters = yup.InferType<typeof reportFilters>;

/** Filters with both dates filled in. Each report repeats the query that it answers. */
export interface ReportQuery extends DateRange {
  layer?: Layer;
}

export interface AuditCounts {
  done: number;
  missed: number;
  /** Neither done nor missed. */
  excused: number;
  /** Those of `done` that reached the server after their window. */
  syncedLate: number;
}

export interface WeekCounts extends AuditCounts {
  layer: Layer;
  /** "2026-W45" */
  week: string;
}

export type GapReason =
  'missed' | 'still_open' | 'not_running' | 'no_schedule' | 'no_questions' | 'not_planned';

export interface AreaGap {
  areaId: string;
  areaName: string;
  layer: Layer;
  reason: GapReason;
  missed: number;
}

export interface QuestionGap {
  questionId: string;
  questionText: string;
}

export interface RecurringIssue {
  questionId: string;
  questionText: string;
  /** Its counts run from here to the range's end: the range's start, or the earlier fail that began the run. */
  since: PlantDate;
  failCount: number;
  /** Passes and fails. */
  askedCount: number;
  /** Most fails first. */
  areas: { areaId: string; areaName: string; failCount: number }[];
  /** It failed in an area after one of these findings had been closed there. */
  failedAfterClosure: boolean;
}

export interface Report extends ReportQuery {
  completion: WeekCounts[];
  gaps: { areas: AreaGap[]; questions: QuestionGap[] };
  recurring: RecurringIssue[];
}

export type CellState = 'done' | 'findings' | 'missed' | 'excused' | 'closed' | 'due' | 'not_planned';

export interface PlanCell {
  state: CellState;
  /** Why no audit was done, in words. */
  reason?: string;
  /** Only for those who may open the audit. */
  auditId?: string;
}

export interface PlanRow {
  areaId: string;
  shiftId: string | null;
  /** "Press 1 · Day" */
  label: string;
  /** One for each column. */
  cells: PlanCell[];
}

export interface PlanGrid extends DateRange {
  layer: Layer;
  /** Days for L1, whole weeks for L2 and whole months for L3. */
  columns: DateRange[];
  rows: PlanRow[];
}

export interface PersonCounts extends AuditCounts {
  /** Null on the row of audits that nobody had. */
  personId: string | null;
  personName: string;
  layer: Layer;
  /** Their latest completed audit of this layer, in the range or not. */
  lastAuditId: string | null;
  lastAuditAt: Instant | null;
}

export interface PeopleReport extends ReportQuery {
  people: PersonCounts[];
}

/** How many there are, and the newest of them. */
export interface Latest<Row> {
  count: number;
  latest: Row[];
}

export interface AgeBand extends Partial<DateRange> {
  label: string;
  count: number;
}

export type ParetoKind = 'area' | 'category' | 'cause';

export interface ParetoBar {
  /** What the findings list is filtered by. Null for findings that have no category or cause. */
  key: string | null;
  label: string;
  count: number;
}

export type RecheckOutcome = 'held' | 'failed' | 'waiting';

export type RecheckedFix = Recheck & Pick<Finding, 'number' | 'questionText' | 'areaName'>;

export interface FindingTotals {
  opened: number;
  closed: number;
  /** Closed within their severity's default days. */
  closedInTime: number;
  /** Closed, or past those days. The rest may still make it, and count neither way. */
  judged: number;
  medianHoursToContain: number | null;
  medianHoursToClose: number | null;
}

/** The totals and the Pareto are of findings that opened in the range. */
export interface FindingsReport extends ReportQuery, FindingTotals {
  /** As of today, whenever they opened. A band's dates are those on which its findings opened. */
  unclosedByAge: AgeBand[];
  pareto: Record<ParetoKind, ParetoBar[]>;
  /** Findings closed in the range whose question was to be asked again, and how many came to each outcome. */
  rechecks: Latest<RecheckedFix> & Record<RecheckOutcome, number>;
}

export interface FailRate {
  areaId: string;
  areaName: string;
  layer: Layer;
  /** Completed ones. */
  audits: number;
  /** Their questions, less those answered N/A. */
  checks: number;
  fails: number;
}

/** A check that L1 passed and a higher layer failed. */
export interface Disagreement extends Pick<Finding, 'number' | 'questionText' | 'areaName' | 'layer'> {
  findingId: string;
  failedAt: Instant;
  passedAt: Instant;
  passedAuditId: string;
}

export interface FastAudit {
  auditId: string;
  areaName: string;
  layer: Layer;
  personName: string;
  completedAt: Instant;
  questionCount: number;
  seconds: number;
}

export interface IntegrityReport extends DateRange {
  /** Completed audits in the range. With too few, the rest is empty. */
  auditCount: number;
  failRates: FailRate[];
  disagreements: Latest<Disagreement>;
  fastAudits: Latest<FastAudit>;
}
