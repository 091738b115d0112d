import {
  type Answer,
  type AuditRecord,
  CHOICE_LABELS,
  describeRevision,
  findingLabel,
  isAnswerTo,
  type RecordLine,
} from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openFinding } from '@/components/navigation/links';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { resultLooks } from '@/components/ui/resultLooks';
import { FindingStatusBadge } from '@/components/ui/StatusBadges';
import { Text } from '@/components/ui/Text';
import { AnswerGiven } from './AnswerGiven';
import { useSignature } from './useSignature';

function RecordedAnswer({ record, answer }: { record: AuditRecord; answer: Answer }): ReactElement {
  const sign = useSignature(record);
  const question = [...record.questions, ...record.otherQuestions].find((asked) => isAnswerTo(answer, asked));
  return (
    <View className="gap-1">
      {question && <AnswerGiven question={question} answer={answer} />}
      {answer.note ? (
        <Text selectable tone="heading">
          {answer.note}
        </Text>
      ) : null}
      <Text variant="meta">{sign(answer.answeredAt, answer.answeredBy)}</Text>
    </View>
  );
}

interface RecordLineCardProps {
  record: AuditRecord;
  line: RecordLine;
  number: number;
}

export function RecordLineCard({ record, line, number }: RecordLineCardProps): ReactElement {
  const { question, answer, revisions, findings } = line;
  const tone = answer && resultLooks[answer.result].tone;
  return (
    <Card stripe={tone}>
      <View className="flex-row items-start gap-3">
        <Text variant="cardTitle" weight="semibold" heading={2} className="flex-1">
          {number}. {question.text}
        </Text>
        <Badge label={answer ? CHOICE_LABELS[answer.result] : 'Not answered'} tone={tone} />
      </View>
      {answer && <RecordedAnswer record={record} answer={answer} />}
      {revisions.map((revision) => (
        <View key={revision.id} className="gap-1 border-l-2 border-line pl-3">
          <Text variant="overline">{describeRevision(revision, answer)}</Text>
          <RecordedAnswer record={record} answer={revision} />
        </View>
      ))}
      {findings.map((finding) => (
        <View key={finding.id} className="-mb-2.5">
          <ListRow
            title={`Finding ${findingLabel(finding.number)}`}
            meta={finding.ownerName}
            trailing={<FindingStatusBadge status={finding.status} />}
            onPress={() => openFinding(finding.id)}
          />
        </View>
      ))}
    </Card>
  );
}
