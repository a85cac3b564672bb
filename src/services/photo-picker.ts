import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** The server stores no larger size. */
const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.9;

/** A file in the shape that React Native's `FormData` uploads. */
export interface PickedPhoto {
  uri: string;
  name: string;
  type: string;
}

export interface PhotoPicker {
  /** Resolves to null when the user cancels. */
  pickPhoto: () => Promise<PickedPhoto | null>;
}

/**
 * The system picker needs no permission and returns the original file, which may be HEIC or exceed
 * the server's limits. Re-encoding solves both, and keeps the photo's GPS tags on the phone.
 */
export const systemPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    if (!assets) return null;

    const [{ uri, mimeType }] = assets;
    // JPEG has no alpha channel, and Android would encode transparent pixels as black.
    const mayBeTransparent = mimeType === 'image/png' || mimeType === 'image/webp';
    const format = mayBeTransparent ? SaveFormat.PNG : SaveFormat.JPEG;
    return {
      uri: await resizeImage(uri, format),
      name: `photo.${format}`,
      type: `image/${format}`,
    };
  },
};

async function resizeImage(uri: string, format: SaveFormat): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Unlike the picker's, these dimensions are always known and follow the EXIF rotation.
  const original = await context.renderAsync();
  const scale = MAX_SIDE_PX / Math.max(original.width, original.height);
  if (scale < 1) context.resize({ width: Math.ceil(original.width * scale) });

  const resized = await context.renderAsync();
  const result = await resized.saveAsync({ format, compress: JPEG_QUALITY });
  [context, original, resized].forEach((nativeObject) => nativeObject.release());
  return result.uri;
}
