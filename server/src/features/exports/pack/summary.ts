import {
  type AuditCounts,
  counted,
  describeDates,
  describeExceptions,
  formatDone,
  formatHours,
  formatShare,
  layersOf,
  layerTitle,
  RECURRING,
  totalCounts,
  unique,
  type WeekBar,
  weekBars,
} from '@tierwalk/domain';
import type { Row } from '../../../pdf/flow';
import { bar } from '../../../pdf/parts';
import {
  figures,
  sectionHeading,
  sentence,
  subheading,
  table,
  type TableColumn,
  together,
} from '../../../pdf/rows';
import { text } from '../../../pdf/text';
import { tones, TYPE } from '../../../pdf/theme';
import type { Evidence } from './evidence';

const STRONG_FIGURE = { ...TYPE.strong, align: 'right' } as const;

export const COUNT_COLUMNS: TableColumn<AuditCounts>[] = [
  { title: 'Done', width: 32, align: 'right', cell: ({ done }) => done },
  {
    title: 'Missed',
    width: 34,
    align: 'right',
    cell: ({ missed }) => missed && text(missed, { ...STRONG_FIGURE, color: tones.danger.ink }),
  },
  { title: 'Excused', width: 38, align: 'right', cell: ({ excused }) => excused },
  { title: 'Synced late', width: 50, align: 'right', cell: ({ syncedLate }) => syncedLate },
  { title: 'Done%', width: 34, align: 'right', cell: (counts) => text(formatDone(counts), STRONG_FIGURE) },
];

const DONE_BAR: TableColumn<AuditCounts> = {
  title: '',
  width: 96,
  cell: ({ done, missed }) => (done + missed > 0 ? bar(done / (done + missed), tones.danger.solid) : ''),
};

export function* summary(title: string, { report, findingsReport: findings }: Evidence): Generator<Row> {
  const { completion, gaps, recurring } = report;
  const total = totalCounts(completion);
  yield sectionHeading(
    title,
    'Done% is done audits as a share of done and missed; excused audits count as neither. A finding is closed in time within the default days of its severity.',
  );
  yield figures([
    { value: formatDone(total), label: 'Done', note: describeExceptions(total, '\n') },
    { value: total.missed, label: 'Missed', note: `${total.done} done` },
    {
      value: gaps.areas.length + gaps.questions.length,
      label: 'Coverage gaps',
      note: `${gaps.areas.length} by area and layer\n${counted(gaps.questions.length, 'question')}`,
    },
    {
      value: recurring.length,
      label: 'Recurring',
      note: `${RECURRING.fails} fails in ${RECURRING.days} days`,
    },
  ]);
  yield figures([
    { value: findings.opened, label: 'Findings opened', note: `${findings.closed} closed` },
    {
      value: formatShare(findings.closedInTime, findings.judged),
      label: 'Closed in time',
      note: `${findings.closedInTime} of ${findings.judged}`,
    },
    { value: formatHours(findings.medianHoursToContain), label: 'To contain', note: 'Median' },
    { value: formatHours(findings.medianHoursToClose), label: 'To close', note: 'Median' },
  ]);
  yield subheading('Audits by layer');
  const layers = layersOf(report).map((layer) => ({
    layer,
    ...totalCounts(completion.filter((week) => week.layer === layer)),
  }));
  yield* table<(typeof layers)[number]>(
    [{ title: 'Layer', cell: ({ layer }) => layerTitle(layer) }, DONE_BAR, ...COUNT_COLUMNS],
    layers,
  );
}

export function* weeks(title: string, { report }: Evidence): Generator<Row> {
  const layers = unique(report.completion.map(({ layer }) => layer));
  yield sectionHeading(
    title,
    'A weekly or monthly audit counts in the last week of its period that lies in the range.',
  );
  if (layers.length === 0) yield sentence('No audit was done or missed on these dates.');
  for (const layer of layers) {
    const rows = table<WeekBar>(
      [
        { title: 'Week', cell: (week) => `${week.week.slice(5)} · ${describeDates(week)}` },
        DONE_BAR,
        ...COUNT_COLUMNS,
      ],
      weekBars(report, layer).filter(({ done, missed, excused }) => done + missed + excused > 0),
    );
    yield* together([subheading(layerTitle(layer)), ...rows]);
  }
}
