import {
  type Answer,
  counted,
  describeExpected,
  describeValue,
  type Question,
  type Result,
} from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { IconButton } from '@/components/ui/IconButton';
import { UserX } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/config/theme';
import { useConfirm } from '@/hooks/useConfirm';
import { useUser } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { useEraseOperatorMutation } from '@/store/api/auditRecords';

export const resultTones: Record<Result, Tone> = { pass: 'success', fail: 'danger', na: 'neutral' };

function EraseOperator({ name }: { name: string }): ReactElement {
  const confirm = useConfirm();
  const toast = useToast();
  const [erase, { isLoading }] = useEraseOperatorMutation();
  const ask = async (): Promise<void> => {
    const sure = await confirm({
      title: `Erase the name “${name}”?`,
      message:
        'It goes from every answer in this plant that names this operator. Notes and photos stay as they are. This cannot be undone.',
      confirmLabel: 'Erase name',
      danger: true,
    });
    if (!sure) return;
    const { data, error } = await erase(name);
    if (data) toast.success(`Name erased from ${counted(data.erased, 'answer')}`);
    else toast.error(error);
  };
  return <IconButton icon={UserX} label="Erase operator’s name" disabled={isLoading} onPress={ask} />;
}

/** An answer beside what was expected, with its part, operator and photos. */
export function AnswerGiven({ question, answer }: { question: Question; answer: Answer }): ReactElement {
  const { partNumber, operatorName } = answer;
  const isAdmin = useUser().role === 'admin';
  const details = [partNumber && `Part ${partNumber}`, operatorName && `Operator ${operatorName}`].filter(
    Boolean,
  );
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <View className="grow basis-52 flex-row items-center">
        <View className="shrink">
          <Text tone="heading">
            Answered{' '}
            <Text weight="bold" tone={resultTones[answer.result]}>
              {describeValue(question, answer.value)}
            </Text>
            , expected <Text weight="bold">{describeExpected(question)}</Text>
          </Text>
          {details.length > 0 && <Text variant="meta">{details.join(' · ')}</Text>}
        </View>
        {isAdmin && operatorName ? <EraseOperator name={operatorName} /> : null}
      </View>
      {answer.photoIds.length > 0 && (
        <View className="max-w-full">
          <PhotoStrip photoIds={answer.photoIds} />
        </View>
      )}
    </View>
  );
}
