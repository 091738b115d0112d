import { judgeValue } from '@tierwalk/domain';
import { type ReactElement, useEffect, useLayoutEffect, useRef } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { ChevronLeft, ChevronRight } from '@/components/ui/icons';
import { goBack } from '@/hooks/goBack';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { queueCompletion } from '@/store/outbox/queue';
import type { HeldAudit } from '@/store/outbox/types';
import { answerOf, hasFinding, problemOf, stepOf } from '@/store/walk/draft';
import { goTo } from '@/store/walk/saved';
import type { Walk } from '@/store/walk/slice';
import { EvidenceHint } from './EvidenceHint';
import { Frozen } from './Frozen';
import { QuestionStep } from './QuestionStep';
import { QuestionStrip } from './QuestionStrip';
import { SubmitButton } from './SubmitButton';
import { Summary } from './Summary';
import { Swipe } from './Swipe';
import { useStepExit } from './useStepExit';
import { WalkFrame } from './WalkFrame';

/** The places of the questions that stand in the way of Submit. */
function unfinishedPlaces(audit: HeldAudit, walk: Walk | undefined): number[] {
  return audit.questions.flatMap((question, place) => {
    const answer = answerOf(audit, question.id);
    const draft = walk?.drafts[question.id];
    return !answer || answer.refusal || (draft && problemOf(stepOf(audit, question, draft))) ? [place] : [];
  });
}

/** One question at a time, then the summary. `startAt` is a question's id. */
export function OpenWalk({ audit, startAt }: { audit: HeldAudit; startAt?: string }): ReactElement {
  const dispatch = useAppDispatch();
  const walk = useAppSelector(({ walks }) => walks[audit.id]);
  const { id, questions } = audit;
  const unfinished = unfinishedPlaces(audit, walk);
  const place = walk?.place ?? unfinished[0] ?? questions.length;
  const question = questions[place];
  const step = question && stepOf(audit, question, walk?.drafts[question.id]);
  const { leave, finish, leaving, errors, notSaved, preparing, scrollRef } = useStepExit(id, step);

  const startPlace = questions.findIndex((asked) => asked.id === startAt);
  useLayoutEffect(() => {
    if (startPlace >= 0) dispatch(goTo(id, startPlace));
  }, [dispatch, id, startPlace]);

  const heading = question?.text ?? 'Summary';
  useEffect(() => {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(heading);
  }, [place, heading, scrollRef]);

  const next = (): unknown => finish(() => dispatch(goTo(id, place + 1)));
  // A question that was not begun may be left for later.
  const open = (to: number): unknown =>
    (step?.answer || step?.draft.value ? finish : leave)(() => dispatch(goTo(id, to)));
  const back = (): unknown => place > 0 && open(place - 1);
  const submit = (): unknown => leave(() => dispatch(queueCompletion(id)));

  const details = useRef<View>(null);
  const isNewFail =
    step && !hasFinding(step) && judgeValue(step.question, step.draft.value)?.result === 'fail';
  const footer = (
    <>
      {isNewFail && <EvidenceHint failCard={details} scrollRef={scrollRef} />}
      <FormError message={notSaved} />
      <View className="flex-row gap-2">
        <Button variant="secondary" icon={ChevronLeft} label="Back" disabled={place === 0} onPress={back} />
        {step ? (
          <Button label="Next" iconAfter={ChevronRight} busy={preparing} className="flex-1" onPress={next} />
        ) : (
          <SubmitButton disabled={unfinished.length > 0} onPress={submit} />
        )}
      </View>
    </>
  );
  // Queueing changes the store several times, and only the last is worth drawing.
  return (
    <Frozen when={leaving}>
      <WalkFrame
        {...{ audit, footer, scrollRef }}
        right={step ? `${place + 1} / ${questions.length}` : 'Summary'}
        // Once it has said that the answer is not saved, it holds nobody on the screen.
        onBack={notSaved ? undefined : () => leave(() => goBack('/'))}
      >
        {step ? (
          <>
            <QuestionStrip
              results={questions.map((asked) => answerOf(audit, asked.id)?.result)}
              place={place}
              onOpen={open}
            />
            <Swipe onForward={next} onBackward={back}>
              <QuestionStep detailsRef={details} step={step} errors={errors} />
            </Swipe>
          </>
        ) : (
          <Summary audit={audit} unfinished={unfinished} onOpen={open} />
        )}
      </WalkFrame>
    </Frozen>
  );
}
