import { Controller, Get, HttpStatus, Post, Query, Req, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { ValidationError } from '../common/errors/api-error.js';
import { type AuthUser, CurrentUser, Public, SignedIn } from '../common/http/access.js';
import { AcceptsFile } from '../common/http/file-routes.js';
import { IdParam, Returns } from '../common/http/route-decorators.js';
import { createByteLimitError, MAX_IMAGE_BYTES } from './encode-image.js';
import {
  type UploadedImage,
  uploadedImageSchema,
  type UploadQuery,
  uploadQuerySchema,
} from './uploads.schemas.js';
import { UploadsService } from './uploads.service.js';

const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const;
const FIGURE_CACHE_CONTROL = 'private, max-age=31536000, immutable';
/** A cached copy would outlast the hiding or removal of the post. */
const POST_IMAGE_CACHE_CONTROL = 'no-store';

@Controller('uploads')
export class UploadsController {
  constructor(private readonly uploadsService: UploadsService) {}

  @Post()
  @SignedIn()
  @AcceptsFile()
  @Returns(uploadedImageSchema, HttpStatus.CREATED)
  async uploadImage(
    @CurrentUser() user: AuthUser,
    @Query({ schema: uploadQuerySchema }) query: UploadQuery,
    @Req() request: FastifyRequest,
  ): Promise<UploadedImage> {
    return this.uploadsService.uploadImage(await readImageFile(request), user, query.purpose);
  }

  /** Public, because image views send no token. The random id is the credential. */
  @Get(':id')
  @Public()
  @ApiOkResponse({ content: { 'image/webp': { schema: BINARY_SCHEMA } } })
  async getImage(@IdParam() id: string, @Res() reply: FastifyReply): Promise<void> {
    const { kind, webpBytes } = await this.uploadsService.getImageFile(id);
    await reply
      .type('image/webp')
      .header('cache-control', kind === 'figure' ? FIGURE_CACHE_CONTROL : POST_IMAGE_CACHE_CONTROL)
      .header('cross-origin-resource-policy', 'cross-origin')
      .send(webpBytes);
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
