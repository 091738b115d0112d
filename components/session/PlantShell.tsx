import type { ReactElement } from 'react';
import { AppShell } from '@/components/navigation/AppShell';
import { OutboxBanner } from '@/components/outbox/OutboxBanner';
import { usePlant, useUser } from '@/hooks/useSession';

export function PlantShell(): ReactElement {
  const user = useUser();
  const plant = usePlant();
  return <AppShell user={user} plantName={plant.name} banners={<OutboxBanner />} />;
}
