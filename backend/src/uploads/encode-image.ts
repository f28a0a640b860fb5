import sharp from 'sharp';

import { ApiError } from '../common/errors/api-error.js';

export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
const MAX_PIXEL_COUNT = 50_000_000;
const MAX_OUTPUT_WIDTH = 1280;
const MAX_OUTPUT_HEIGHT = 2560;
const WEBP_QUALITY = 82;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif'];

interface EncodedImage {
  webpBytes: Buffer;
  width: number;
  height: number;
}

function createFileError(status: number, code: string, message: string): ApiError {
  return new ApiError(status, code, message, [{ field: 'file', code, message }]);
}

export function createByteLimitError(): ApiError {
  return createFileError(
    413,
    'imageTooLarge',
    `file must have at most ${MAX_IMAGE_BYTES} bytes (10 MB)`,
  );
}

function throwUnsupportedImage(): never {
  throw createFileError(
    415,
    'unsupportedImage',
    'file must be a complete JPEG, PNG, WebP or GIF image',
  );
}

/** Re-encodes an image for phones: upright, on white, downscaled and without metadata. */
export async function encodeImage(bytes: Buffer): Promise<EncodedImage> {
  if (bytes.length > MAX_IMAGE_BYTES) throw createByteLimitError();
  if (bytes.length === 0) throwUnsupportedImage();

  // Reads the header only. The pixel limit is checked below, where it gets its own message.
  const header = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwUnsupportedImage);
  if (!ACCEPTED_FORMATS.includes(header.format)) throwUnsupportedImage();
  if (header.width * header.height > MAX_PIXEL_COUNT) {
    const message = `file must have at most 50 megapixels, received ${header.width} x ${header.height}`;
    throw createFileError(413, 'imageTooLarge', message);
  }

  // Phone cameras write JPEG files with harmless defects, which sharp refuses by default.
  const { data, info } = await sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(MAX_OUTPUT_WIDTH, MAX_OUTPUT_HEIGHT, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .webp({ quality: WEBP_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnsupportedImage);
  return { webpBytes: data, width: info.width, height: info.height };
}
