import { counted, daysUntil } from '@tierwalk/domain';
import { useExpired, usePlant } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';

/** "Trial · 21 days left". A plant that is paid up needs no line. */
export function useSubscriptionLine(): string | undefined {
  const { subscriptionStatus, accessEndsAt } = usePlant();
  const left = useAppSelector(({ device }) => counted(daysUntil(accessEndsAt, device.now), 'day'));
  return {
    active: undefined,
    trial: `Trial · ${left} left`,
    past_due: `Past due · ${left} left`,
    expired: 'Expired · read-only',
  }[useExpired() ? 'expired' : subscriptionStatus];
}
