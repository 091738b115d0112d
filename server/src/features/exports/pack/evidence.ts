import {
  daysBetween,
  type FindingsReport,
  layersOf,
  LIMITS,
  packTooLarge,
  type PersonCounts,
  type PlanGrid,
  type Report,
  type ReportQuery,
  SEVERITIES,
} from '@tierwalk/domain';
import type { ActorScope } from '../../../http/route';
import { findingConditions } from '../../findings/filters';
import type { PhotoStore } from '../../photos/photoStore';
import { loadFindingsReport } from '../../reports/findings';
import { loadPeopleReport } from '../../reports/people';
import { loadPlanGrid } from '../../reports/plan';
import { loadReport } from '../../reports/report';
import { auditsExceed, exceeds, findingsExceed } from '../counts';
import { type FindingStory, selectAnsweredFindings, withStories } from '../findingStories';
import { type FormatTime, type Jpegs, loadJpegs, plantTime } from '../printing';
import { loadQuestionChanges, type QuestionChange, versionsWritten } from './questionChanges';

/** All that a pack prints. Its figures are the screens' own reports. */
export interface Evidence {
  report: Report;
  findingsReport: FindingsReport;
  grids: PlanGrid[];
  people: PersonCounts[];
  findings: FindingStory[];
  /** The numbers of the findings that rechecks opened, by id. */
  failedAgain: Map<string, number>;
  jpegs: Jpegs;
  questionChanges: QuestionChange[];
  formatTime: FormatTime;
}

export async function checkPackSize(scope: ActorScope, query: ReportQuery): Promise<void> {
  const { packDays, packAudits, packFindings, packQuestionChanges } = LIMITS;
  if (daysBetween(query.from, query.to) >= packDays) throw packTooLarge(packDays, 'days');
  if (await auditsExceed(scope, query, packAudits)) throw packTooLarge(packAudits, 'audits');
  if (await findingsExceed(scope, query, packFindings)) throw packTooLarge(packFindings, 'findings');
  if (await exceeds(scope.tx, versionsWritten(scope, query), packQuestionChanges))
    throw packTooLarge(packQuestionChanges, 'question changes');
}

/** The gravest findings' photos come first, since a pack may not have room for all. */
export function photoIdsOf(findings: readonly FindingStory[]): string[] {
  return findings
    .toSorted((a, b) => SEVERITIES.indexOf(b.severity) - SEVERITIES.indexOf(a.severity))
    .flatMap(({ photoIds, afterPhotoId }) => photoIds.concat(afterPhotoId ?? []));
}

export async function loadEvidence(
  scope: ActorScope,
  photos: PhotoStore,
  query: ReportQuery,
): Promise<Evidence> {
  const { tx } = scope;
  const grids: PlanGrid[] = [];
  for (const layer of layersOf(query)) grids.push(await loadPlanGrid(scope, { ...query, layer }));
  const opened = await selectAnsweredFindings(scope).modify(await findingConditions(scope, query));
  const findings = await withStories(tx, opened);
  const failedIds = findings.flatMap(({ recheck }) => recheck?.failedFindingId ?? []);
  const failed = await tx('findings').whereIn('id', failedIds).select('id', 'number');
  return {
    grids,
    findings,
    report: await loadReport(scope, query),
    findingsReport: await loadFindingsReport(scope, query),
    people: (await loadPeopleReport(scope, query)).people,
    failedAgain: new Map(failed.map(({ id, number }) => [id, number])),
    jpegs: await loadJpegs(tx, photos, photoIdsOf(findings).slice(0, LIMITS.packPhotos)),
    questionChanges: await loadQuestionChanges(scope, query),
    formatTime: plantTime(scope),
  };
}
