import { judgeValue } from '@tierwalk/domain';
import type { ReactElement, Ref } from 'react';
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

interface QuestionStepProps extends Pick<StepProps, 'step' | 'errors'> {
  /** The card under the question's. */
  detailsRef?: Ref<View>;
}

/** It stays mounted from one question to the next, which is quicker than building it again. */
export function QuestionStep({ step, errors, detailsRef }: QuestionStepProps): ReactElement {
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
          title="This answer was not accepted"
          message={answer.refusal.message}
        />
      )}
      <QuestionCard {...props} />
      <View ref={detailsRef} collapsable={false}>
        {props.result === 'fail' ? (
          <FailDetails key={question.id} {...props} />
        ) : (
          <AnswerDetails {...props} />
        )}
      </View>
    </View>
  );
}
