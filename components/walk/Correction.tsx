import type { Question } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Send } from '@/components/ui/icons';
import { goBack } from '@/hooks/goBack';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { HeldAudit } from '@/store/outbox/types';
import { stepOf } from '@/store/walk/draft';
import { editDraft, queueDraft } from '@/store/walk/thunks';
import { QuestionStep } from './QuestionStep';
import { useStepExit } from './useStepExit';
import { WalkFrame } from './WalkFrame';

/** One refused answer, which can be mended even after the window has ended. */
export function Correction({ audit, question }: { audit: HeldAudit; question: Question }): ReactElement {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(({ walks }) => walks[audit.id]?.drafts[question.id]);
  const step = stepOf(audit, question, draft);
  const { finish, errors, notSaved, preparing, scrollRef } = useStepExit(audit.id, step);

  const send = (): unknown =>
    finish(async () => {
      // Left as it was, it still goes again, under a new id.
      if (!draft) {
        await dispatch(editDraft(audit.id, question.id, {}));
        await dispatch(queueDraft(audit.id, question.id));
      }
      goBack('/outbox');
    });

  const footer = (
    <>
      <FormError message={notSaved} />
      <Button label="Send again" icon={Send} busy={preparing} onPress={send} />
    </>
  );
  return (
    <WalkFrame {...{ audit, footer, scrollRef }}>
      <QuestionStep step={step} errors={errors} />
    </WalkFrame>
  );
}
