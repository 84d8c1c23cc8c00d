import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { PictureFormat, Pictures } from '../capture';

/** Decoding turns the picture upright, and encoding it anew leaves EXIF, GPS and HEIC behind. */
async function reencode(uri: string, { type, longestSide }: PictureFormat) {
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const { width, height } = upright;
  if (Math.max(width, height) > longestSide)
    context.resize(width > height ? { width: longestSide } : { height: longestSide });
  const image = await context.renderAsync();
  const format = type === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format, compress: 0.85, base64: true });
  [context, upright, image].forEach((held) => held.release());
  return saved;
}

/** `discard` removes the working copies, of which the picker's still has its position. */
export const createPictures = (discard: (uri: string) => void): Pictures => ({
  // The system's picker hands over the chosen photo without any permission.
  requestAccess: async (source) => source === 'library' || (await requestCameraPermissionsAsync()).granted,
  async pick(source, format) {
    const { assets } = await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)({
      mediaTypes: ['images'],
    });
    if (!assets) return null;
    const saved = await reencode(assets[0].uri, format).finally(() => discard(assets[0].uri));
    discard(saved.uri);
    return `data:image/${format.type};base64,${saved.base64}`;
  },
});
