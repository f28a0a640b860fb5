import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoLibrary } from './photoLibrary';

/** The size to which the server downscales an image. */
const MAX_WIDTH = 1280;
const MAX_HEIGHT = 2560;
const JPEG_QUALITY = 0.85;
const OPAQUE_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

/** Re-encodes every image, because the server cannot decode HEIC. Returns the new file's URI. */
async function convertImage({ uri, mimeType = '' }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size has the EXIF orientation applied; the picker's size can be 0.
  const original = await context.renderAsync();
  const scale = Math.min(MAX_WIDTH / original.width, MAX_HEIGHT / original.height);
  const image =
    scale < 1
      ? await context.resize({ width: Math.ceil(original.width * scale) }).renderAsync()
      : original;
  // JPEG has no alpha channel: a transparent figure would become black on black.
  const format = OPAQUE_MIME_TYPES.includes(mimeType) ? SaveFormat.JPEG : SaveFormat.PNG;
  const result = await image.saveAsync({ format, compress: JPEG_QUALITY });
  new Set([context, original, image]).forEach((sharedObject) => sharedObject.release());
  return result.uri;
}

/** `openFile` returns the file at a local URI in a form that `FormData` accepts. */
export function createDevicePhotoLibrary(
  openFile: (uri: string) => Blob | Promise<Blob>,
): PhotoLibrary {
  return {
    async pickPhoto() {
      const permission = await requestMediaLibraryPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
      const asset = assets?.[0];
      if (!asset) return { status: 'cancelled' };
      return { status: 'picked', file: await openFile(await convertImage(asset)) };
    },
  };
}
