import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BarButton } from '@/components/navigation/BlueBar';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { ChevronLeft, ChevronRight, Trash, X } from '@/components/ui/icons';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { Photo } from './Photo';

interface PhotoViewerProps {
  photoIds: readonly string[];
  shownId: string;
  /** Without an id, it closes the view. */
  onShow: (id: string | undefined) => void;
  onRemove?: (id: string) => void;
}

export function PhotoViewer({ photoIds, shownId, onShow, onRemove }: PhotoViewerProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const problem = useAppSelector(({ photos }) => photos.byId[shownId]?.problem);
  const place = photoIds.indexOf(shownId);
  const title = `Photo ${place + 1} of ${photoIds.length}`;
  const step = (by: number): void => onShow(photoIds.at((place + by) % photoIds.length));
  const close = (): void => onShow(undefined);
  const remove = (): void => {
    close();
    onRemove?.(shownId);
  };
  return (
    <Overlay open label={title} onClose={close}>
      <View
        className="flex-1 bg-heading"
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <View className="flex-row items-center gap-2 p-2">
          <BarButton icon={X} label="Close photo" onPress={close} />
          <Text variant="cardTitle" tone="inverse" heading={2} className="flex-1">
            {title}
          </Text>
          {photoIds.length > 1 && (
            <>
              <BarButton icon={ChevronLeft} label="Previous photo" onPress={() => step(-1)} />
              <BarButton icon={ChevronRight} label="Next photo" onPress={() => step(1)} />
            </>
          )}
        </View>
        <View className="flex-1">
          <Photo id={shownId} size="full" />
        </View>
        <View className="w-full max-w-dialog gap-2 self-center p-4">
          <FormError message={problem} />
          {onRemove && <Button variant="dangerOutline" icon={Trash} label="Remove photo" onPress={remove} />}
        </View>
      </View>
    </Overlay>
  );
}
