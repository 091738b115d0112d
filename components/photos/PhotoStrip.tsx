import type { UploadState } from '@tierwalk/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Check, CircleAlert, CloudUpload, type Icon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type Tone, tones } from '@/config/theme';
import { useAppSelector } from '@/hooks/useStore';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

const uploadLooks: Record<UploadState, { label: string; tone: Tone; icon: Icon }> = {
  pending: { label: 'Pending', tone: 'warning', icon: CloudUpload },
  uploaded: { label: 'Uploaded', tone: 'success', icon: Check },
  failed: { label: 'Failed', tone: 'danger', icon: CircleAlert },
};

function Thumbnail({ id, name, onPress }: { id: string; name: string; onPress: () => void }): ReactElement {
  const state = useAppSelector(({ photos }) => photos.byId[id]?.uploadState);
  const look = state && uploadLooks[state];
  return (
    <View className="gap-1">
      <View className="h-[88px] w-[88px] overflow-hidden rounded-xl border border-line bg-inset">
        <Photo id={id} size="thumb" />
        <Touchable
          aria-label={name}
          onPress={onPress}
          className="absolute inset-0 rounded-xl active:bg-white web:-outline-offset-2"
        />
      </View>
      {look && (
        <View className="flex-row items-center justify-center gap-1">
          <look.icon size={14} color={tones[look.tone].ink} />
          <Text variant="meta" weight="medium" tone={look.tone}>
            {look.label}
          </Text>
        </View>
      )}
    </View>
  );
}

interface PhotoStripProps {
  photoIds: readonly string[];
  /** Offers Remove in the full-screen view. */
  onRemove?: (id: string) => void;
}

/** Thumbnails that open full screen. A photo taken on this device says how its upload stands. */
export function PhotoStrip({ photoIds, onRemove }: PhotoStripProps): ReactElement | null {
  const [shownId, setShownId] = useState<string>();
  if (photoIds.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {photoIds.map((id, place) => (
        <Thumbnail key={id} id={id} name={`View photo ${place + 1}`} onPress={() => setShownId(id)} />
      ))}
      {shownId && <PhotoViewer {...{ photoIds, shownId, onRemove }} onShow={setShownId} />}
    </View>
  );
}
