import type { ReactElement } from 'react';
import { AppShell } from '@/components/navigation/AppShell';
import { OutboxBanner } from '@/components/outbox/OutboxBanner';
import { useReturnFromCamera } from '@/components/walk/useReturnFromCamera';
import { usePlant, useUser } from '@/hooks/useSession';

export function PlantShell(): ReactElement {
  const user = useUser();
  const plant = usePlant();
  useReturnFromCamera();
  return <AppShell user={user} plantName={plant.name} banners={<OutboxBanner />} />;
}
