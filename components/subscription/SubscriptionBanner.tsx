import { counted, daysUntil, WARNING_DAYS } from '@tierwalk/domain';
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useIsWalking } from '@/hooks/useIsWalking';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useExpired, useIsAdmin, usePlant } from '@/hooks/useSession';
import { statusLooks } from './looks';
import { useWhomToAsk } from './useWhomToAsk';

/** Admins hear first. Auditors hear once the plant is about to turn read-only for want of a payment. */
export function SubscriptionBanner(): ReactElement | null {
  const plant = usePlant();
  const isAdmin = useIsAdmin();
  const status = useExpired() ? 'expired' : plant.subscriptionStatus;
  const days = daysUntil(plant.accessEndsAt, usePlantTime().now);
  const whom = useWhomToAsk();
  const walking = useIsWalking();
  const paying = usePathname() === '/subscription';

  const isNear = days <= WARNING_DAYS[0];
  const news = {
    active: false,
    trial: isAdmin && isNear && `Your trial ends in ${counted(days, 'day')}.`,
    past_due: (isAdmin || isNear) && `Payment is past due: read-only in ${counted(days, 'day')}.`,
    expired: `Read-only: the ${plant.plan ? 'subscription' : 'trial'} has ended.`,
  }[status];
  if (!news || walking || paying) return null;

  const { icon } = statusLooks[status];
  const tone = status === 'expired' ? 'danger' : 'warning';
  const [asked, told] = plant.plan ? ['renew', 'Renew'] : ['subscribe', 'Subscribe'];
  return isAdmin ? (
    <Banner
      tone={tone}
      icon={icon}
      message={`${news} ${told} now.`}
      onPress={() => router.navigate('/subscription')}
    />
  ) : (
    <Banner tone={tone} icon={icon} message={`${news} Ask ${whom} to ${asked}.`} />
  );
}
