import { counted, describeValue, dotted, type Question, type Result } from '@tierwalk/domain';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Circle, CircleAlert } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { resultLooks } from '@/components/ui/resultLooks';
import type { HeldAnswer, HeldAudit } from '@/store/outbox/types';
import { answerOf } from '@/store/walk/draft';

const RESULTS: Result[] = ['pass', 'fail', 'na'];

type RowLook = Pick<ComponentProps<typeof ListRow>, 'icon' | 'tone' | 'meta'>;

function lookOf(question: Question, answer: HeldAnswer | undefined, isUnfinished: boolean): RowLook {
  if (!answer) return { icon: Circle, tone: 'warning', meta: 'Not answered' };
  if (answer.refusal) return { icon: CircleAlert, tone: 'danger', meta: answer.refusal.message };
  if (isUnfinished) return { icon: CircleAlert, tone: 'warning', meta: 'Your change is not finished' };
  const { icon, tone } = resultLooks[answer.result];
  const facts = dotted(
    describeValue(question, answer.value),
    answer.result === 'fail' && (answer.fixedNote ? 'Fixed on the spot' : 'Finding raised'),
    answer.photoIds.length > 0 && counted(answer.photoIds.length, 'photo'),
    answer.note,
  );
  return { icon, tone, meta: facts };
}

interface AnswerListProps {
  audit: HeldAudit;
  /** The places of questions that still need something. */
  unfinished?: number[];
  onOpen?: (place: number) => void;
}

export function AnswerList({ audit, unfinished = [], onOpen }: AnswerListProps): ReactElement {
  const totals = RESULTS.map((result) => {
    const count = audit.questions.filter(({ id }) => answerOf(audit, id)?.result === result).length;
    const { word, tone } = resultLooks[result];
    return count > 0 && <Badge key={result} tone={tone} label={`${count} ${word}`} />;
  });
  return (
    <Card title="Your answers" trailing={<View className="shrink flex-row flex-wrap gap-1.5">{totals}</View>}>
      <View>
        {audit.questions.map((question, place) => (
          <ListRow
            key={question.id}
            title={`${place + 1}. ${question.text}`}
            onPress={onOpen && (() => onOpen(place))}
            {...lookOf(question, answerOf(audit, question.id), unfinished.includes(place))}
          />
        ))}
      </View>
    </Card>
  );
}
