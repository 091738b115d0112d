import {
  counted,
  describeDate,
  describeGap,
  describeRecurring,
  NO_FIGURE,
  type PersonCounts,
  RECURRING,
} from '@tierwalk/domain';
import type { Row } from '../../../pdf/flow';
import { sectionHeading, subheading, table } from '../../../pdf/rows';
import { stack, text } from '../../../pdf/text';
import { TYPE } from '../../../pdf/theme';
import type { Evidence } from './evidence';
import { COUNT_COLUMNS } from './summary';

const AREAS_NAMED = 8;

export function* people(title: string, evidence: Evidence): Generator<Row> {
  const lastAudit = ({ personId, lastAuditAt }: PersonCounts): string => {
    if (!personId) return NO_FIGURE;
    return lastAuditAt ? evidence.formatTime(lastAuditAt) : 'Never';
  };
  yield sectionHeading(
    title,
    'Leaders first. A last audit is the latest one completed, in the range or not.',
  );
  yield* table<PersonCounts>(
    [
      { title: 'Person', cell: ({ personName }) => personName },
      { title: 'Layer', width: 26, cell: ({ layer }) => layer },
      { title: 'Last audit', width: 90, cell: lastAudit },
      ...COUNT_COLUMNS,
    ],
    evidence.people,
    'Nobody holds this layer.',
  );
}

export function* gaps(title: string, { report }: Evidence): Generator<Row> {
  const { areas, questions } = report.gaps;
  yield sectionHeading(
    title,
    'Areas with no completed audit of a layer, and active questions that nobody answered.',
  );
  yield* table(
    [
      { title: 'Area', cell: ({ areaName }) => areaName },
      { title: 'Layer', width: 40, cell: ({ layer }) => layer },
      { title: 'Reason', cell: describeGap },
    ],
    areas,
    'No area went without an audit.',
  );
  if (questions.length === 0) return;
  yield subheading(`${counted(questions.length, 'question')} not answered`);
  yield* table([{ title: 'Question', cell: ({ questionText }) => questionText }], questions);
}

export function* recurringIssues(title: string, { report }: Evidence): Generator<Row> {
  yield sectionHeading(
    title,
    `Questions that failed in ${RECURRING.fails} or more audits within ${RECURRING.days} days.`,
  );
  yield* table(
    [
      {
        title: 'Question',
        cell: (issue) =>
          stack(text(issue.questionText, TYPE.body), text(describeRecurring(issue, AREAS_NAMED), TYPE.meta)),
      },
      { title: 'Counted since', width: 64, cell: ({ since }) => describeDate(since) },
      { title: 'Fails', width: 30, align: 'right', cell: ({ failCount }) => failCount },
    ],
    report.recurring,
    'There were none.',
  );
}

export function* questionChanges(title: string, evidence: Evidence): Generator<Row> {
  yield sectionHeading(title, 'Each save makes a new version. Past answers keep the version that was asked.');
  yield* table(
    [
      {
        title: 'Saved',
        width: 100,
        cell: ({ createdAt, createdByName }) =>
          stack(text(evidence.formatTime(createdAt), TYPE.body), text(createdByName, TYPE.meta)),
      },
      { title: 'Question', cell: (question) => question.text },
      { title: 'Version', width: 34, cell: ({ version }) => version },
      { title: 'Change', width: 160, cell: ({ changes }) => changes.join('\n') },
    ],
    evidence.questionChanges,
    'No question was added or changed on these dates.',
  );
}
