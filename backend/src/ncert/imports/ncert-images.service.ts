import { Injectable } from '@nestjs/common';

import { ApiError } from '../../common/errors/api-error.js';
import type { Attachments } from '../../common/table-files/attachments.js';
import { findImagePath } from '../../question-imports/rows/image-paths.js';
import {
  type ImageReference,
  resolveImageReferences,
} from '../../question-imports/rows/image-references.js';
import { parseImageUrl } from '../../uploads/image-url.js';
import { UploadsService } from '../../uploads/uploads.service.js';
import type { NcertInput } from '../ncert.schemas.js';
import { NcertRowError } from './ncert-row-error.js';

@Injectable()
export class NcertImagesService {
  constructor(private readonly uploadsService: UploadsService) {}

  /** Replaces each file name in `input` by the URL of its upload. Equal files get one URL. */
  async storeImages(input: NcertInput, attachments: Attachments | undefined): Promise<NcertInput> {
    const { explanation, imageUrl } = await resolveImageReferences(
      { text: '', options: [], explanation: input.body, imageUrl: input.imageUrl ?? null },
      (image) => this.storeImage(image, attachments),
    );
    return { ...input, body: explanation, imageUrl };
  }

  private async storeImage(
    image: ImageReference,
    attachments: Attachments | undefined,
  ): Promise<string> {
    if (parseImageUrl(image.reference)) return image.reference;
    if (!attachments) {
      throw new NcertRowError(
        'imageNotFound',
        'image',
        'image needs a ZIP archive that holds it and the table',
        image.reference,
      );
    }
    const path = findImagePath(attachments, image);
    const bytes = await attachments.readFile(path);
    try {
      return (await this.uploadsService.storeImage(bytes, null)).url;
    } catch (error) {
      throw error instanceof ApiError
        ? new NcertRowError('invalidImage', 'image', error.message, path)
        : error;
    }
  }
}
