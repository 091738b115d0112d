import type { PhotoSize } from '@tierwalk/domain';
import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { failureOf } from '@/components/ui/failure';
import { CircleAlert, Hourglass, type Icon, WifiOff } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { colors } from '@/config/theme';
import { useServices } from '@/hooks/useServices';
import { useToken } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import { usePhotoCheckQuery } from '@/store/api/photos';

const CHECK_EVERY_MS = 15_000;

interface PhotoProps {
  id: string;
  size: PhotoSize;
}

interface Reason {
  icon: Icon;
  text: string;
}

const cannotShow: Reason = { icon: CircleAlert, text: 'Can’t be shown' };
const reasons: Partial<Record<string, Reason>> = {
  not_found: { icon: Hourglass, text: 'Not uploaded yet' },
  unreachable: { icon: WifiOff, text: 'Needs a signal' },
};

function Missing({ icon: Glyph, text, size }: Reason & Pick<PhotoProps, 'size'>): ReactElement {
  const onDark = size === 'full';
  return (
    <View className="flex-1 items-center justify-center gap-1 p-1">
      <Glyph size={onDark ? 32 : 18} color={onDark ? colors.white : colors.secondary} />
      <Text
        variant={onDark ? 'body' : 'meta'}
        tone={onDark ? 'inverse' : 'secondary'}
        className="text-center"
      >
        {text}
      </Text>
    </View>
  );
}

/** Nothing is cached on disk, since people share tablets. */
function Picture({
  size,
  ...image
}: Pick<ImageProps, 'source' | 'onError'> & Pick<PhotoProps, 'size'>): ReactElement {
  const contentFit = size === 'full' ? 'contain' : 'cover';
  return (
    <Image
      accessibilityLabel="Photo"
      cachePolicy="memory"
      contentFit={contentFit}
      style={{ flex: 1 }}
      {...image}
    />
  );
}

function DevicePhoto({ id, size }: PhotoProps): ReactElement | null {
  const { photoFiles } = useServices();
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    photoFiles.uriOf(id).then(setUri, () => setUri(null));
  }, [id, photoFiles]);
  if (uri === undefined) return null;
  return uri ? <Picture size={size} source={uri} /> : <Missing size={size} {...cannotShow} />;
}

function ServerPhoto({ id, size }: PhotoProps): ReactElement | null {
  const { serverUrl } = useServices();
  const token = useToken();
  const source = useMemo(
    () => ({ uri: `${serverUrl}/photos/${id}?size=${size}`, headers: { Authorization: `Bearer ${token}` } }),
    [serverUrl, id, size, token],
  );
  // After a failure the image is tried again each time that the server turns out to have it.
  const [failedTry, setFailedTry] = useState<number>();
  const { error, fulfilledTimeStamp: thisTry = 0 } = usePhotoCheckQuery(id, {
    skip: failedTry === undefined,
    pollingInterval: CHECK_EVERY_MS,
    skipPollingIfUnfocused: true,
  });
  if (failedTry !== thisTry)
    return <Picture size={size} source={source} onError={() => setFailedTry(thisTry)} />;
  if (!error && !thisTry) return null;
  return <Missing size={size} {...(reasons[failureOf(error).code ?? ''] ?? cannotShow)} />;
}

/** Fills its parent with a photo: from this device until it is uploaded, then from the server. */
export function Photo(props: PhotoProps): ReactElement {
  const state = useAppSelector(({ photos }) => photos.byId[props.id]?.uploadState ?? 'uploaded');
  const Source = state === 'uploaded' ? ServerPhoto : DevicePhoto;
  return <Source key={props.id} {...props} />;
}
