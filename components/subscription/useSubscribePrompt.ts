import { useIsAdmin } from '@/hooks/useSession';
import { useWhomToAsk } from './useWhomToAsk';

const title = 'Subscribe to start audits';
const WHY =
  'This plant’s trial or subscription has ended, so no new audit can start. Findings stay readable.';

/** What someone is told who would start an audit in an expired plant, and where they can go instead. */
export function useSubscribePrompt(): { title: string; message: string; label: string; href: string } {
  const isAdmin = useIsAdmin();
  const whom = useWhomToAsk();
  return isAdmin
    ? { title, message: WHY, label: 'Subscribe', href: '/subscription' }
    : { title, message: `${WHY} Ask ${whom} to subscribe.`, label: 'View findings', href: '/findings' };
}
