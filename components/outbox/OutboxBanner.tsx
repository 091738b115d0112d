import { counted } from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { CircleAlert, WifiOff } from '@/components/ui/icons';
import { useOnline } from '@/hooks/useOnline';
import { useAppSelector } from '@/hooks/useStore';
import { useUnsent } from '@/hooks/useUnsent';

const openOutbox = (): void => router.navigate('/outbox');

export function OutboxBanner(): ReactElement {
  const online = useOnline();
  const {
    waiting: [waiting],
    refused,
  } = useUnsent();
  const partlyRead = useAppSelector(({ outbox }) => outbox.partlyRead);
  const trouble =
    refused > 0 ? `${counted(refused, 'item')} could not be sent` : 'Some saved work could not be read';
  return (
    <>
      {!online && (
        <Banner
          icon={WifiOff}
          message={waiting ? `Offline — ${waiting} waiting` : 'Offline'}
          onPress={openOutbox}
        />
      )}
      {(refused > 0 || partlyRead) && (
        <Banner tone="danger" icon={CircleAlert} message={trouble} onPress={openOutbox} />
      )}
    </>
  );
}
