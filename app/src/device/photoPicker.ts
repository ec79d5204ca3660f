import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const LONG_SIDE = 2000;
const JPEG_QUALITY = 0.8;

export type PhotoOrigin = 'camera' | 'library';

/** The picked files, none if the user backs out. The system's library picker needs no permission. */
export async function pickPhotos(origin: PhotoOrigin, most: number): Promise<string[] | 'denied'> {
  if (origin === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } =
    origin === 'camera'
      ? await launchCameraAsync({ mediaTypes: 'images' })
      : await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: most > 1,
          orderedSelection: true,
          selectionLimit: most,
        });
  return assets?.map((asset) => asset.uri) ?? [];
}

/** Photos taken just before Android ended the app to make room for the camera. */
export async function strandedPhotos(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets?.map((asset) => asset.uri) ?? []) : [];
}

/** A JPEG small enough for a ward's Wi-Fi, whatever was picked. Re-encoding also drops its location. */
export async function toJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  const isLarge = Math.max(width, height) > LONG_SIDE;
  const image = isLarge
    ? await context.resize(width > height ? { width: LONG_SIDE } : { height: LONG_SIDE }).renderAsync()
    : original;
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    for (const held of new Set([context, original, image])) held.release();
  }
}
