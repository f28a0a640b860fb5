import { createHash } from 'node:crypto';
import { posix } from 'node:path';

import { Injectable } from '@nestjs/common';

import { ApiError } from '../common/errors/api-error.js';
import type { Attachments } from '../common/table-files/attachments.js';
import type { QuestionInput } from '../questions/questions.schemas.js';
import { getImageUrl, parseImageUrl } from '../uploads/image-url.js';
import { UploadsService } from '../uploads/uploads.service.js';
import { createNotFoundError, findImagePath } from './rows/image-paths.js';
import { resolveImageReferences } from './rows/image-references.js';
import { RowError } from './rows/row-error.js';
import { StagingRepository } from './staging.repository.js';

const STAGED_PREFIX = 'staged:';
/** Imported images have no owner, so equal files get one URL whoever imports them. */
const IMAGE_OWNER_ID = null;

export type ImageStager = (input: QuestionInput) => Promise<QuestionInput>;

/** Carries images from an archive to the uploads. Its methods throw RowError for a bad image. */
@Injectable()
export class ImportImagesService {
  constructor(
    private readonly repository: StagingRepository,
    private readonly uploadsService: UploadsService,
  ) {}

  /** Returns a function that replaces a row's file names by URLs or by staged references. */
  createStager(importId: string, attachments: Attachments | undefined): ImageStager {
    const referencesByPath = new Map<string, string>();
    return (input) =>
      resolveImageReferences(input, async (image) => {
        if (parseImageUrl(image.reference)) {
          return image.reference;
        }
        if (!attachments) {
          throw createNotFoundError(image);
        }
        const path = findImagePath(attachments, image);
        const reference =
          referencesByPath.get(path) ??
          (await this.stageImage(importId, path, await attachments.readFile(path)));
        referencesByPath.set(path, reference);
        return reference;
      });
  }

  /** Encodes and stores a row's staged images, and replaces their references by URLs. */
  storeImages(importId: string, input: QuestionInput): Promise<QuestionInput> {
    return resolveImageReferences(input, async (image) => {
      if (!image.reference.startsWith(STAGED_PREFIX)) {
        return image.reference;
      }
      const stagedImage = await this.repository.findImage(importId, image.reference);
      if (!stagedImage) {
        throw createNotFoundError(image);
      }
      try {
        return (await this.uploadsService.storeImage(stagedImage.bytes, IMAGE_OWNER_ID)).url;
      } catch (error) {
        throw error instanceof ApiError
          ? new RowError('invalidImage', image.column, error.message, stagedImage.path)
          : error;
      }
    });
  }

  /** An image that is stored already keeps its URL, so that its question counts as a duplicate. */
  private async stageImage(importId: string, path: string, bytes: Buffer): Promise<string> {
    const url =
      (await this.findExportedUrl(path, bytes)) ??
      (await this.uploadsService.findStoredImage(bytes, IMAGE_OWNER_ID))?.url;
    if (url) {
      return url;
    }
    const reference = STAGED_PREFIX + createHash('sha256').update(bytes).digest('base64url');
    await this.repository.insertImage({ importId, reference, path, bytes });
    return reference;
  }

  /** An export names each image after its upload; a file with other content is a new image. */
  private async findExportedUrl(path: string, bytes: Buffer): Promise<string | undefined> {
    const id = parseImageUrl(getImageUrl(posix.parse(path).name));
    const storedBytes = id ? await this.uploadsService.findImageBytes(id) : undefined;
    return id && storedBytes?.equals(bytes) ? getImageUrl(id) : undefined;
  }
}
