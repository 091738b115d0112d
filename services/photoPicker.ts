import { LIMITS } from '@tierwalk/domain';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker } from './appServices';

const urisOf = ({ assets }: ImagePicker.ImagePickerResult): string[] => assets?.map(({ uri }) => uri) ?? [];

function release(image: ImageRef): void {
  // In a browser each rendering also holds a full-size copy behind an address.
  if ('uri' in image && typeof image.uri === 'string') URL.revokeObjectURL(image.uri);
  image.release();
}

export const photoPicker: PhotoPicker = {
  mayUseCamera: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  take: async () => urisOf(await ImagePicker.launchCameraAsync({ cameraType: ImagePicker.CameraType.back })),

  choose: async (most) =>
    urisOf(
      await ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: most > 1, selectionLimit: most }),
    ),

  async recover() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? urisOf(result) : [];
  },

  async shrink(uri) {
    const context = ImageManipulator.manipulate(uri);
    // The picker may report a sideways photo's sensor size. The rendered image is upright.
    let image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > LIMITS.photoLongSide) {
      release(image);
      const longSide = width > height ? 'width' : 'height';
      image = await context.resize({ [longSide]: LIMITS.photoLongSide }).renderAsync();
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    release(image);
    context.release();
    return saved.uri;
  },
};
