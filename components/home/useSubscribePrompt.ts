import { router } from 'expo-router';
import { useWhomToAsk } from '@/components/subscription/useWhomToAsk';
import { useConfirm } from '@/hooks/useConfirm';
import { useUser } from '@/hooks/useSession';

const WHY =
  'This plant’s trial or subscription has ended, so no new audit can start. Findings stay readable.';

/** What Start does in an expired plant. */
export function useSubscribePrompt(): () => Promise<void> {
  const confirm = useConfirm();
  const isAdmin = useUser().role === 'admin';
  const whom = useWhomToAsk();
  const { href, ...prompt } = isAdmin
    ? { message: WHY, confirmLabel: 'Subscribe', href: '/subscription' }
    : { message: `${WHY} Ask ${whom} to subscribe.`, confirmLabel: 'View findings', href: '/findings' };
  return async () => {
    if (await confirm({ title: 'Subscribe to start audits', cancelLabel: 'Not now', ...prompt }))
      router.navigate(href);
  };
}
