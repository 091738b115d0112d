import { counted, type Notice } from '@tierwalk/domain';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useIsWalking } from '@/hooks/useIsWalking';
import { useAppDispatch } from '@/hooks/useStore';
import { type Toast, useToast } from '@/hooks/useToast';
import type { PushGateway } from '@/services/pushGateway';
import { createRunner } from '@/services/runner';
import { api } from '@/store/api/base';
import { registerDevice } from '@/store/registerDevice';
import { noticeLooks } from './noticeLooks';
import { type OpenNotice, useOpenNotice } from './useOpenNotice';

function toastOf(latest: Notice, others: number, open: OpenNotice): Toast {
  const { kind, title, body } = latest;
  const action =
    others === 0
      ? { label: 'Open', onPress: () => open(latest) }
      : {
          label: `See this and ${counted(others, 'more notice')}`,
          onPress: () => router.navigate('/notices'),
        };
  return { tone: noticeLooks[kind].tone, title, message: body, action };
}

function useRegistration(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    let registered = false;
    const runner = createRunner(
      () => !registered,
      () => dispatch(registerDevice()).then(() => (registered = true)),
    );
    runner.run();
    return runner.stop;
  }, [dispatch]);
}

/** Shows what a gateway brings. During a walk it waits, since it would cover the question. */
export function PushListener({ gateway }: { gateway: PushGateway }): null {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const open = useOpenNotice();
  const walking = useIsWalking();
  const [unshown, setUnshown] = useState<Notice[]>([]);
  useRegistration();

  useEffect(() => gateway.onNotice((notice) => setUnshown((before) => [...before, notice])), [gateway]);
  useEffect(() => {
    const latest = unshown.at(-1);
    if (!latest || walking) return;
    toast.show(toastOf(latest, unshown.length - 1, open));
    dispatch(api.util.invalidateTags(['Notice', 'Finding', 'Audit', 'Billing']));
    setUnshown((all) => all.slice(unshown.length));
  }, [unshown, walking, toast, open, dispatch]);
  return null;
}
