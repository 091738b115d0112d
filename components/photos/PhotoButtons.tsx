import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { IconButton } from '@/components/ui/IconButton';
import { Camera, ImageIcon } from '@/components/ui/icons';
import { useAppSelector } from '@/hooks/useStore';
import { type PhotoTarget, usePhotoCapture } from './usePhotoCapture';

interface PhotoButtonsProps extends PhotoTarget {
  /** Makes the row a prompt, which stands out and can be skipped. */
  onSkip?: () => void;
}

/** The camera and the library. */
export function PhotoButtons({ onSkip, ...target }: PhotoButtonsProps): ReactElement {
  const { take, choose, cameraDenied } = usePhotoCapture(target);
  const preparing = useAppSelector(({ photos }) => photos.preparing > 0);
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <Button
          variant={onSkip ? 'primary' : 'secondary'}
          icon={Camera}
          label="Take photo"
          busy={preparing}
          onPress={take}
          className="flex-1"
        />
        <IconButton variant="secondary" icon={ImageIcon} label="Choose from library" onPress={choose} />
        {onSkip && <Button variant="secondary" label="Skip" onPress={onSkip} />}
      </View>
      {cameraDenied && (
        <Callout
          alert
          tone="warning"
          title="Camera access is off"
          message="Allow it in the system’s settings, or go on without a photo."
        >
          <Button variant="secondary" label="Open settings" onPress={() => Linking.openSettings()} />
        </Callout>
      )}
    </View>
  );
}
