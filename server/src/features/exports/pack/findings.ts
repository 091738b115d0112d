import {
  CAUSE_LABELS,
  counted,
  describeAnswer,
  describeDate,
  describeEvent,
  describeRecheck,
  describeRechecks,
  dotted,
  FINDING_STATUS_LABELS,
  findingLabel,
  type FindingStatus,
  LIMITS,
  type NamedEvent,
} from '@tierwalk/domain';
import type { Row } from '../../../pdf/flow';
import { badge, bar } from '../../../pdf/parts';
import {
  block,
  type Column,
  row,
  ruleAbove,
  sectionHeading,
  sentence,
  subheading,
  table,
  together,
} from '../../../pdf/rows';
import { type Content, stack, text } from '../../../pdf/text';
import { type Tone, TYPE } from '../../../pdf/theme';
import type { FindingStory } from '../findingStories';
import { findingFacts, partAndOperator, photoStrip } from '../printing';
import { type Evidence, photoIdsOf } from './evidence';

const TONES: Record<FindingStatus, Tone> = { open: 'info', contained: 'warning', closed: 'success' };
const NUMBER_WIDTH = 44;

function counts(title: string, kind: string, items: readonly { label: string; count: number }[]): Row[] {
  const most = Math.max(0, ...items.map(({ count }) => count));
  if (most === 0) return [];
  const rows = table(
    [
      { title: kind, cell: ({ label }) => label },
      { title: '', cell: ({ count }) => bar(count / most) },
      { title: 'Findings', width: 40, align: 'right', cell: ({ count }) => count },
    ],
    items,
  );
  return together([subheading(title), ...rows]);
}

export function* findingFigures(title: string, { findingsReport }: Evidence): Generator<Row> {
  const { opened, closed, rechecks, unclosedByAge, pareto } = findingsReport;
  yield sectionHeading(title);
  yield sentence(`${counted(opened, 'finding')} opened on these dates, ${closed} of them now closed.`);
  if (rechecks.count > 0) yield sentence(describeRechecks(rechecks));
  yield* counts('Not closed today, whenever opened', 'Age', unclosedByAge);
  yield* counts('By area', 'Area', pareto.area);
  yield* counts('By category', 'Category', pareto.category);
  yield* counts('By cause', 'Cause', pareto.cause);
}

function heading(finding: FindingStory): Row {
  const { status } = finding;
  const facts = dotted(finding.areaName, finding.layer, findingFacts(finding));
  const answer = dotted(
    describeAnswer(finding, finding.value),
    partAndOperator(finding),
    !finding.events.some(({ note }) => note === finding.note) && finding.note,
  );
  const badges = [badge(FINDING_STATUS_LABELS[status], TONES[status])];
  if (finding.overdue) badges.push(badge('Overdue', 'danger'));
  return row(
    [
      [NUMBER_WIDTH, text(findingLabel(finding.number), TYPE.strong)],
      [
        undefined,
        stack(text(finding.questionText, TYPE.strong), text(answer, TYPE.small), text(facts, TYPE.meta)),
      ],
      [56, stack(...badges)],
    ],
    { spaceBefore: 6, padding: 5, ground: ruleAbove },
  );
}

function eventColumns(event: NamedEvent, { unit }: FindingStory, { formatTime }: Evidence): Column[] {
  const what = `${describeEvent(event, { unit, formatDate: describeDate })} by ${event.byName}`;
  return [
    [80, text(formatTime(event.at), TYPE.meta)],
    [undefined, text(event.note ? `${what}: ${event.note}` : what, TYPE.small)],
  ];
}

function outcome({ cause, recheck, photoIds, afterPhotoId }: FindingStory, evidence: Evidence): Content {
  const newFail = evidence.failedAgain.get(recheck?.failedFindingId ?? '');
  const words = dotted(
    cause && `Cause: ${CAUSE_LABELS[cause]}`,
    recheck && `Recheck: ${describeRecheck(recheck)}${newFail ? `, see ${findingLabel(newFail)}` : ''}`,
  );
  const photos = photoIds.map((id) => ({ id, caption: 'As found' }));
  if (afterPhotoId) photos.push({ id: afterPhotoId, caption: 'After the fix' });
  return stack(text(words, { ...TYPE.small, weight: 'bold' }), photoStrip(photos, evidence.jpegs, 5));
}

export function* findingHistories(title: string, evidence: Evidence): Generator<Row> {
  const { findings } = evidence;
  const photoCount = photoIdsOf(findings).length;
  yield sectionHeading(title, 'Every finding that opened on these dates, oldest first, as it stands today.');
  if (findings.length === 0) yield sentence('There were none.');
  if (photoCount > LIMITS.packPhotos)
    yield sentence(
      `Of their ${photoCount} photos, the ${LIMITS.packPhotos} of the gravest findings are printed. The app has them all.`,
    );
  for (const finding of findings) {
    const header = block(text(`${findingLabel(finding.number)}, continued`, TYPE.label), { padding: 3 });
    const indented = (columns: Column[]): Row => row([[NUMBER_WIDTH], ...columns], { header, padding: 0.5 });
    yield* together([
      heading(finding),
      ...finding.events.map((event) => indented(eventColumns(event, finding, evidence))),
      indented([[undefined, outcome(finding, evidence)]]),
    ]);
  }
}
