import { judgeValue } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Callout } from '@/components/ui/Callout';
import { CircleAlert } from '@/components/ui/icons';
import { useAppDispatch } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { editDraft } from '@/store/walk/thunks';
import { AnswerDetails } from './AnswerDetails';
import { FailDetails } from './FailDetails';
import { QuestionCard } from './QuestionCard';
import type { StepProps } from './stepProps';

export function QuestionStep({ step, errors }: Pick<StepProps, 'step' | 'errors'>): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { audit, question, answer, draft } = step;
  const props: StepProps = {
    step,
    errors,
    result: judgeValue(question, draft.value)?.result,
    edit: (change) => dispatch(editDraft(audit.id, question.id, change)).catch(toast.error),
  };
  return (
    <View className="gap-3 md:gap-4">
      {answer?.refusal && (
        <Callout
          tone="danger"
          icon={CircleAlert}
          title="This answer was refused"
          message={answer.refusal.message}
        />
      )}
      <QuestionCard {...props} />
      {props.result === 'fail' ? <FailDetails {...props} /> : <AnswerDetails {...props} />}
    </View>
  );
}
