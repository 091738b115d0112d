import {
  type Answer,
  AUDIT_STATUS_LABELS,
  type AuditRecord,
  type AuditStatus,
  CHOICE_LABELS,
  describeAnswer,
  describeDates,
  describePeriod,
  describeRevision,
  dotted,
  type Finding,
  FINDING_STATUS_LABELS,
  findingLabel,
  isAnswerTo,
  recordFacts,
  type RecordLine,
  recordLines,
  recordName,
  recordRemarks,
  type Result,
  type Sign,
  signerOf,
} from '@tierwalk/domain';
import type { Download } from '../../http/download';
import type { ActorScope } from '../../http/route';
import type { Row } from '../../pdf/flow';
import { badge, chunked } from '../../pdf/parts';
import { pdfDownload } from '../../pdf/pdfDownload';
import { block, type Column, row, ruleAbove, sectionHeading, sentence, together } from '../../pdf/rows';
import { type Content, space, stack, text } from '../../pdf/text';
import { BODY, colors, GAP, type Tone, tones, TYPE } from '../../pdf/theme';
import { loadAuditRecord } from '../audits/record';
import type { PhotoStore } from '../photos/photoStore';
import {
  findingFacts,
  imprintOf,
  type Jpegs,
  loadJpegs,
  partAndOperator,
  photoStrip,
  plantTime,
} from './printing';

interface Printed {
  record: AuditRecord;
  plantName: string;
  jpegs: Jpegs;
  sign: Sign;
}

const TONES: Partial<Record<AuditStatus | Result, Tone>> = {
  completed: 'success',
  in_progress: 'warning',
  missed: 'danger',
  pass: 'success',
  fail: 'danger',
};
const NUMBER_WIDTH = 18;
const FACTS_ABREAST = 4;

function* summary({ record, plantName, sign }: Printed): Generator<Row> {
  const title = stack(
    text(`${record.layer} audit · ${record.areaName}`, TYPE.title),
    text(dotted(plantName, describePeriod(record)), TYPE.lead),
  );
  const status = badge(AUDIT_STATUS_LABELS[record.status], TONES[record.status] ?? 'neutral');
  yield row(
    [
      [undefined, title],
      [70, stack(space(8), status)],
    ],
    { padding: 10 },
  );

  const facts = Object.entries({ ...recordFacts(record, sign), Findings: String(record.findings.length) });
  const width = (BODY.width - GAP) / FACTS_ABREAST - GAP;
  for (const some of chunked(
    facts.filter(([, value]) => value),
    FACTS_ABREAST,
  )) {
    const cells = some.map(([label, value]): Column => [
      width,
      stack(text(label, TYPE.meta), text(value, TYPE.strong)),
    ]);
    yield row([[0], ...cells], {
      padding: 7,
      // Half a point more, so that no seam shows between two rows.
      ground: (pen, x, y, height) => pen.rect(x, y, BODY.width, height + 0.5).fill(colors.floor),
    });
  }
  for (const { title, message } of recordRemarks(record, sign))
    yield block(stack(text(title, TYPE.strong), text(message, TYPE.body)), { spaceBefore: 8 });
}

function answerGiven({ record, jpegs, sign }: Printed, answer: Answer): Content {
  const question = [...record.questions, ...record.otherQuestions].find((asked) => isAnswerTo(answer, asked));
  const signature = sign(answer.answeredAt, answer.answeredBy);
  return stack(
    text(question && describeAnswer(question, answer.value), TYPE.body),
    text(answer.note && `Note: ${answer.note}`, TYPE.body),
    text(dotted(signature, partAndOperator(answer)), TYPE.meta),
    photoStrip(
      answer.photoIds.map((id) => ({ id })),
      jpegs,
      3,
    ),
  );
}

function findingOpened(finding: Finding): Content {
  const { number, status, overdue } = finding;
  return stack(
    text(
      dotted(`Finding ${findingLabel(number)}`, FINDING_STATUS_LABELS[status], overdue && 'Overdue'),
      TYPE.strong,
    ),
    text(findingFacts(finding), TYPE.meta),
  );
}

function questionRows(
  printed: Printed,
  { question, answer, revisions, findings }: RecordLine,
  number: number,
): Row[] {
  const header = block(text(`Question ${number}, continued`, TYPE.label), { padding: 3 });
  const aside = (content: Content, color: string): Row =>
    row([[NUMBER_WIDTH + GAP], [undefined, content]], {
      header,
      spaceBefore: 6,
      ground: (pen, x, y, height) => pen.rect(x + NUMBER_WIDTH + GAP, y, 2, height).fill(color),
    });
  const result = answer
    ? badge(CHOICE_LABELS[answer.result], TONES[answer.result] ?? 'neutral')
    : badge('Not answered', 'neutral');
  const asked: Column[] = [
    [NUMBER_WIDTH, text(`${number}.`, TYPE.subhead)],
    [undefined, text(question.text, TYPE.subhead)],
    [70, result],
  ];
  return together([
    row(
      asked.map(([width, content = stack()]) => [width, stack(space(8), content)]),
      { spaceBefore: 8, ground: ruleAbove },
    ),
    ...(answer ? [row([[NUMBER_WIDTH], [undefined, answerGiven(printed, answer)]], { header })] : []),
    ...revisions.map((revision) =>
      aside(
        stack(text(describeRevision(revision, answer), TYPE.label), answerGiven(printed, revision)),
        colors.edge,
      ),
    ),
    ...findings.map((finding) => aside(findingOpened(finding), tones.danger.solid)),
  ]);
}

function* recordRows(printed: Printed): Generator<Row> {
  const lines = recordLines(printed.record);
  yield* summary(printed);
  yield sectionHeading('Questions and answers', 'Each question is worded as it was when it was asked.');
  if (lines.length === 0) yield sentence('No questions have been drawn for this audit.');
  for (const [place, line] of lines.entries()) yield* questionRows(printed, line, place + 1);
}

/** One audit as it was recorded, for its auditor or an admin. */
export async function exportRecord(scope: ActorScope, photos: PhotoStore, id: string): Promise<Download> {
  const record = await loadAuditRecord(scope, id);
  const photoIds = [...record.answers, ...record.revisions].flatMap((answer) => answer.photoIds);
  const jpegs = await loadJpegs(scope.tx, photos, photoIds);
  const sign = signerOf(record, plantTime(scope));
  return pdfDownload({
    fileName: recordName(record),
    title: dotted(
      `${record.layer} audit record`,
      record.areaName,
      describeDates({ from: record.periodStart, to: record.periodEnd }),
    ),
    imprint: imprintOf(scope),
    rows: () => recordRows({ record, jpegs, sign, plantName: scope.plant.name }),
  });
}
