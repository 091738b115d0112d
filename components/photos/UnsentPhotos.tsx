import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { formatInstant } from '@/components/ui/dates';
import { Text } from '@/components/ui/Text';
import { type Confirmation, useConfirm } from '@/hooks/useConfirm';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { discardPhoto } from '@/store/photos/queue';
import { photosQueued, type QueuedPhoto, selectUnsentPhotos } from '@/store/photos/slice';
import { PhotoStrip } from './PhotoStrip';

const discarding: Confirmation = {
  title: 'Discard this photo?',
  message: 'It has not reached the server, so it will be gone for good. Its answer is kept.',
  confirmLabel: 'Discard',
  danger: true,
};

function UnsentPhoto({ photo }: { photo: QueuedPhoto }): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const time = usePlantTime();
  const { id, subject, takenAt, problem, retryAt } = photo;
  const retry = (): unknown => dispatch(photosQueued([photo]));
  const discard = async (): Promise<void> => {
    if (await confirm(discarding)) await dispatch(discardPhoto(id));
  };
  return (
    <Card stripe={problem ? 'danger' : undefined}>
      <View className="flex-row gap-3">
        <PhotoStrip photoIds={[id]} />
        <View className="flex-1 gap-1">
          <Text variant="strong">{subject}</Text>
          <Text variant="meta">Taken {formatInstant(takenAt, time)}</Text>
        </View>
      </View>
      {problem ? (
        <>
          <Callout tone="danger" message={problem} />
          <View className="flex-row gap-2">
            {retryAt && <Button variant="secondary" label="Retry" className="flex-1" onPress={retry} />}
            <Button variant="dangerOutline" label="Discard" className="flex-1" onPress={discard} />
          </View>
        </>
      ) : null}
    </Card>
  );
}

/** The photos that have not reached the server. */
export function UnsentPhotos(): ReactElement | null {
  const photos = useAppSelector(selectUnsentPhotos);
  if (photos.length === 0) return null;
  return (
    <View className="gap-3">
      <Text variant="section" heading={2}>
        Photos
      </Text>
      {photos.map((photo) => (
        <UnsentPhoto key={photo.id} photo={photo} />
      ))}
    </View>
  );
}
