import { MINUTE } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { AppShell } from '@/components/navigation/AppShell';
import { PushListener } from '@/components/notices/PushListener';
import { OutboxBanner } from '@/components/outbox/OutboxBanner';
import { SubscriptionBanner } from '@/components/subscription/SubscriptionBanner';
import { useSubscriptionLine } from '@/components/subscription/useSubscriptionLine';
import { LeftWalks } from '@/components/walk/LeftWalks';
import { useServices } from '@/hooks/useServices';
import { usePlant, useUser } from '@/hooks/useSession';
import { useUnreadCountQuery } from '@/store/api/notices';

const BANNERS = (
  <>
    <OutboxBanner />
    <SubscriptionBanner />
  </>
);

export function PlantShell(): ReactElement {
  const user = useUser();
  const plant = usePlant();
  const subscriptionLine = useSubscriptionLine();
  const { push } = useServices();
  const { unreadCount } = useUnreadCountQuery(undefined, {
    pollingInterval: MINUTE,
    skipPollingIfUnfocused: true,
    selectFromResult: ({ data }) => ({ unreadCount: data }),
  });
  return (
    <>
      <AppShell {...{ user, subscriptionLine, unreadCount }} plantName={plant.name} banners={BANNERS} />
      <LeftWalks />
      {push && user.notifications && <PushListener gateway={push} />}
    </>
  );
}
