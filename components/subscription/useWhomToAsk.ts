import { usePeople } from '@/hooks/usePeople';

const ADMINS_NAMED = 3;

/** The people who can pay: "Ana Ruiz or Ben Cole". */
export function useWhomToAsk(): string {
  const admins = usePeople().active.filter(({ role }) => role === 'admin');
  const names = admins.slice(0, ADMINS_NAMED).map(({ displayName }) => displayName);
  return names.join(' or ') || 'your admin';
}
