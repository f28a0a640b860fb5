import type { Attachments } from '../../common/table-files/attachments.js';
import { MAX_IMAGE_BYTES } from '../../uploads/encode-image.js';
import type { ImageReference } from './image-references.js';
import { RowError } from './row-error.js';

export function findImagePath(attachments: Attachments, image: ImageReference): string {
  const [path, otherPath] = attachments.findPaths(image.reference);
  if (path === undefined) {
    throw createNotFoundError(image);
  }
  if (otherPath !== undefined) {
    const detail = `image name matches both ${path} and ${otherPath}; write its full path`;
    throw new RowError('ambiguousImage', image.column, detail, image.reference);
  }
  if (attachments.getFileSize(path) > MAX_IMAGE_BYTES) {
    const detail = `image must have at most ${MAX_IMAGE_BYTES} bytes`;
    throw new RowError('invalidImage', image.column, detail, path);
  }
  return path;
}

export function createNotFoundError({ column, reference }: ImageReference): RowError {
  const detail = 'image must name a file in the same ZIP archive as the table';
  return new RowError('imageNotFound', column, detail, reference);
}
