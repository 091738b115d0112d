import type { FieldErrors } from '@tierwalk/domain';
import { type RefObject, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { failureOf } from '@/components/ui/failure';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { problemOf, type Step } from '@/store/walk/draft';
import { queueDrafts } from '@/store/walk/thunks';

interface StepExit {
  /** Queues the walk's drafts and then goes on. It does nothing while an earlier call is writing. */
  leave: (goOn: () => unknown) => Promise<void>;
  /** The same, but it stays and marks what is missing unless the answer is whole. */
  finish: (goOn: () => unknown) => Promise<void>;
  leaving: boolean;
  errors: FieldErrors | undefined;
  notSaved: string | undefined;
  /** A photo is on its way into the draft, so leaving has to wait. */
  preparing: boolean;
  scrollRef: RefObject<ScrollView | null>;
}

/** The ways off a question. */
export function useStepExit(auditId: string, step: Step | undefined): StepExit {
  const dispatch = useAppDispatch();
  const preparing = useAppSelector(({ photos }) => photos.preparing > 0);
  const scrollRef = useRef<ScrollView>(null);
  const [leaving, setLeaving] = useState(false);
  // The screen is not drawn again during a write, so its buttons never see `leaving` turn true.
  const writing = useRef(false);
  const [notSaved, setNotSaved] = useState<string>();
  // Errors show for the value that was tried, and not while another is being typed.
  const attempt = step && `${step.question.id} ${step.draft.value}`;
  const [stoppedAttempt, setStoppedAttempt] = useState<string>();

  async function leave(goOn: () => unknown): Promise<void> {
    if (writing.current || preparing) return;
    writing.current = true;
    setLeaving(true);
    try {
      await dispatch(queueDrafts(auditId));
      await goOn();
      setNotSaved(undefined);
    } catch (error) {
      setNotSaved(failureOf(error).message);
    }
    writing.current = false;
    setLeaving(false);
  }

  async function finish(goOn: () => unknown): Promise<void> {
    const problem = step && problemOf(step);
    if (!problem) return leave(goOn);
    setStoppedAttempt(attempt);
    if (problem.fields?.value) scrollRef.current?.scrollTo({ y: 0 });
    else scrollRef.current?.scrollToEnd();
  }

  const errors = step && attempt === stoppedAttempt ? problemOf(step)?.fields : undefined;
  return { leave, finish, leaving, errors, notSaved, preparing, scrollRef };
}
