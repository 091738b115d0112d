import { counted } from '@tierwalk/domain';
import { signOut } from '@/store/session/thunks';
import { type Confirmation, useConfirm } from './useConfirm';
import { useAppDispatch } from './useStore';
import { useToast } from './useToast';
import { useUnsent } from './useUnsent';

const warningOf = (unsent: string[]): Confirmation => ({
  title: 'Sign out with unsent work?',
  message: `Not sent yet: ${unsent.join(', ')}. Your work stays on this device, and is sent when you next sign in here.`,
  confirmLabel: 'Sign out anyway',
  cancelLabel: 'Stay signed in',
});

/** Signs out, after a warning if any work is unsent. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const { waiting, refused } = useUnsent();
  const unsent = refused > 0 ? [...waiting, counted(refused, 'refused item')] : waiting;
  return async () => {
    if (unsent.length === 0 || (await confirm(warningOf(unsent))))
      await dispatch(signOut()).catch(toast.error);
  };
}
