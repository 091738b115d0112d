import { counted } from '@tierwalk/domain';
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { CircleAlert, CloudUpload, WifiOff } from '@/components/ui/icons';
import { useIsWalking } from '@/hooks/useIsWalking';
import { useOnline } from '@/hooks/useOnline';
import { useAppSelector } from '@/hooks/useStore';
import { useUnsent } from '@/hooks/useUnsent';
import { selectPhotosStalled } from '@/store/photos/slice';
import { useSlowSending } from './useSlowSending';

/** It stays away while sending goes well, or it would shift the walk's tiles after every answer. */
export function OutboxBanner(): ReactElement {
  const online = useOnline();
  const {
    waiting: [waiting],
    refused,
  } = useUnsent();
  const stalled = useAppSelector((state) => state.outbox.stalled || selectPhotosStalled(state));
  const slow = useSlowSending();
  const walking = useIsWalking();
  const progress = stalled && waiting ? `Retrying — ${waiting} waiting` : !walking && slow;
  const partlyRead = useAppSelector(({ outbox }) => outbox.partlyRead);
  const onPress = usePathname() === '/outbox' ? undefined : (): void => router.navigate('/outbox');
  const trouble =
    refused > 0 ? `${counted(refused, 'item')} could not be sent` : 'Some saved work could not be read';
  return (
    <>
      {!online && (
        <Banner
          icon={WifiOff}
          message={waiting ? `Offline — ${waiting} waiting` : 'Offline'}
          onPress={onPress}
        />
      )}
      {online && progress && <Banner icon={CloudUpload} message={progress} onPress={onPress} />}
      {(refused > 0 || partlyRead) && (
        <Banner tone="danger" icon={CircleAlert} message={trouble} onPress={onPress} />
      )}
    </>
  );
}
