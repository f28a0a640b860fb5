import { Controller, Get, HttpStatus, Post, Req, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { ValidationError } from '../common/errors/api-error.js';
import { type AuthUser, CurrentUser, Public, SignedIn } from '../common/http/access.js';
import { AcceptsFile } from '../common/http/file-routes.js';
import { IdParam, Returns } from '../common/http/route-decorators.js';
import { createByteLimitError, MAX_IMAGE_BYTES } from './encode-image.js';
import { type UploadedImage, uploadedImageSchema } from './uploads.schemas.js';
import { UploadsService } from './uploads.service.js';

const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const;

@Controller('uploads')
export class UploadsController {
  constructor(private readonly uploadsService: UploadsService) {}

  @Post()
  @SignedIn()
  @AcceptsFile()
  @Returns(uploadedImageSchema, HttpStatus.CREATED)
  async uploadImage(
    @CurrentUser() user: AuthUser,
    @Req() request: FastifyRequest,
  ): Promise<UploadedImage> {
    return this.uploadsService.uploadImage(await readImageFile(request), user);
  }

  /** Public, because image views send no token. The random id is the credential. */
  @Get(':id')
  @Public()
  @ApiOkResponse({ content: { 'image/webp': { schema: BINARY_SCHEMA } } })
  async getImage(@IdParam() id: string, @Res() reply: FastifyReply): Promise<void> {
    const bytes = await this.uploadsService.getImageBytes(id);
    await reply
      .type('image/webp')
      // `private` keeps a shared cache from serving an image after its deletion.
      .header('cache-control', 'private, max-age=31536000, immutable')
      .header('cross-origin-resource-policy', 'cross-origin')
      .send(bytes);
  }
}

function throwMissingFile(): never {
  const message = 'file is required, as a part of a complete multipart/form-data body';
  throw new ValidationError([{ field: 'file', code: 'required', message }]);
}

async function readImageFile(request: FastifyRequest): Promise<Buffer> {
  const part = await request
    .file({ limits: { fileSize: MAX_IMAGE_BYTES } })
    .catch(throwMissingFile);
  if (!part) throwMissingFile();
  return part.toBuffer().catch(() => {
    if (part.file.truncated) throw createByteLimitError();
    return throwMissingFile();
  });
}
