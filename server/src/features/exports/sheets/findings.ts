import {
  CAUSE_LABELS,
  describeExpected,
  describeRecheck,
  describeValue,
  type Finding,
  FINDING_STATUS_LABELS,
  type FindingFilters,
  findingLabel,
  type FindingStatus,
  SEVERITY_LABELS,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import { inBatches } from '../../../db/batches';
import { type SheetColumn, yesOrNo } from '../../../sheets/sheetDownload';
import type { PlantZone } from '../../../time/zone';
import { findingConditions } from '../../findings/filters';
import { findingsExceed } from '../counts';
import {
  type AnsweredFinding,
  type FindingStory,
  selectAnsweredFindings,
  withStories,
} from '../findingStories';
import { dateColumn, ROWS_PER_BATCH, type Sheet, timeColumn } from './sheet';

const lastMove = (
  { events }: FindingStory,
  status: FindingStatus,
): FindingStory['events'][number] | undefined =>
  events.findLast(({ kind, to }) => kind === 'moved' && to === status);

function moveColumns(
  zone: PlantZone,
  status: FindingStatus,
  movedAt: (finding: Finding) => string | null,
): SheetColumn<FindingStory>[] {
  const label = FINDING_STATUS_LABELS[status];
  // A reopened finding keeps its old moves in its history, but they no longer stand.
  const detail = (name: 'byName' | 'note') => (finding: FindingStory) =>
    movedAt(finding) && (lastMove(finding, status)?.[name] ?? null);
  return [
    timeColumn(zone, label, movedAt),
    { title: `${label} by`, width: 22, value: detail('byName') },
    { title: `${label} note`, width: 40, value: detail('note') },
  ];
}

const columns = (zone: PlantZone): SheetColumn<FindingStory>[] => [
  { title: 'Finding', width: 10, value: ({ number }) => findingLabel(number) },
  { title: 'Status', width: 12, value: ({ status }) => FINDING_STATUS_LABELS[status] },
  { title: 'Severity', width: 10, value: ({ severity }) => SEVERITY_LABELS[severity] },
  { title: 'Area', width: 22, value: ({ areaName }) => areaName },
  { title: 'Layer', width: 7, value: ({ layer }) => layer },
  { title: 'Question', width: 60, value: ({ questionText }) => questionText },
  { title: 'Category', value: ({ category }) => category },
  { title: 'Expected', value: describeExpected },
  { title: 'Answer', width: 12, value: (finding) => describeValue(finding, finding.value) },
  { title: 'Note', width: 40, value: ({ note }) => note },
  { title: 'Part number', value: ({ partNumber }) => partNumber },
  { title: 'Operator', value: ({ operatorName }) => operatorName },
  { title: 'Owner', width: 22, value: ({ ownerName }) => ownerName },
  dateColumn('Due date', ({ dueDate }) => dueDate),
  { title: 'Overdue', width: 10, value: ({ overdue }) => yesOrNo(overdue) },
  timeColumn(zone, 'Opened', ({ openedAt }) => openedAt),
  { title: 'Opened by', width: 22, value: ({ events }) => events[0]?.byName ?? null },
  ...moveColumns(zone, 'contained', ({ containedAt }) => containedAt),
  ...moveColumns(zone, 'closed', ({ closedAt }) => closedAt),
  { title: 'Cause', value: ({ cause }) => cause && CAUSE_LABELS[cause] },
  { title: 'Recheck', value: ({ recheck }) => (recheck ? describeRecheck(recheck) : null) },
  { title: 'Audit ID', width: 38, value: ({ auditId }) => auditId },
];

async function* stories(tx: Knex.Transaction, query: Knex.QueryBuilder): AsyncGenerator<FindingStory[]> {
  for await (const findings of inBatches<AnsweredFinding>(tx, query, ROWS_PER_BATCH))
    yield withStories(tx, findings);
}

export const findingsSheet: Sheet<FindingFilters, FindingStory> = {
  exceeds: findingsExceed,
  read: async (scope, filters) => ({
    columns: columns(scope.zone),
    batches: stories(scope.tx, selectAnsweredFindings(scope).modify(await findingConditions(scope, filters))),
  }),
};
