import { type Answer, counted, describeExpected, describeValue, type Question } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { resultLooks } from '@/components/ui/resultLooks';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useConfirm } from '@/hooks/useConfirm';
import { useIsAdmin } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { useEraseOperatorMutation } from '@/store/api/auditRecords';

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
  return (
    <Touchable
      aria-label="Erase operator’s name"
      disabled={isLoading}
      onPress={ask}
      className="min-h-12 justify-center rounded-xl px-3"
    >
      <Text variant="meta" weight="semibold" tone="brand">
        Erase
      </Text>
    </Touchable>
  );
}

/** An answer beside what was expected, with its part, operator and photos. */
export function AnswerGiven({ question, answer }: { question: Question; answer: Answer }): ReactElement {
  const { partNumber, operatorName } = answer;
  const isAdmin = useIsAdmin();
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <View className="grow basis-48">
        <Text tone="heading">
          Answered{' '}
          <Text weight="bold" tone={resultLooks[answer.result].tone}>
            {describeValue(question, answer.value)}
          </Text>
          , expected <Text weight="bold">{describeExpected(question)}</Text>
        </Text>
        {partNumber ? <Text variant="meta">Part {partNumber}</Text> : null}
        {operatorName ? (
          <View className={`flex-row items-center ${isAdmin ? '-my-3.5' : ''}`}>
            <Text variant="meta" className="shrink">
              Operator {operatorName}
            </Text>
            {isAdmin && <EraseOperator name={operatorName} />}
          </View>
        ) : null}
      </View>
      {answer.photoIds.length > 0 && (
        <View className="max-w-full">
          <PhotoStrip photoIds={answer.photoIds} />
        </View>
      )}
    </View>
  );
}
