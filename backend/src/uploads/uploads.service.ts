import { createHash } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import type { Executor } from '../common/database/database.js';
import { HOUR_MS } from '../common/durations.js';
import { NotFoundError } from '../common/errors/api-error.js';
import type { AuthUser } from '../common/http/access.js';
import { type RateLimit, RateLimiter } from '../common/rate-limits/rate-limiter.js';
import { encodeImage } from './encode-image.js';
import { getImageUrl } from './image-url.js';
import { type ImageRow, UploadsRepository } from './uploads.repository.js';
import type { UploadedImage } from './uploads.schemas.js';

const UPLOADS_PER_USER: RateLimit = { name: 'uploadsPerUser', maxCount: 30, windowMs: HOUR_MS };

@Injectable()
export class UploadsService {
  constructor(
    private readonly repository: UploadsRepository,
    private readonly rateLimiter: RateLimiter,
    private readonly clock: Clock,
  ) {}

  /** Each upload is a separate image, so deleting one post's image leaves another's intact. */
  async uploadImage(bytes: Buffer, user: AuthUser): Promise<UploadedImage> {
    if (user.role !== 'editor') await this.rateLimiter.consume(UPLOADS_PER_USER, user.id);
    return this.insertImage(bytes, user.id, null);
  }

  /** Equal bytes of one owner give the same URL, so a repeated import gives equal sources. */
  async storeImage(bytes: Buffer, ownerId: string | null): Promise<UploadedImage> {
    const storedImage = await this.findStoredImage(bytes, ownerId);
    return storedImage ?? this.insertImage(bytes, ownerId, getDeduplicationKey(bytes, ownerId));
  }

  /** Returns what an earlier `storeImage` call with these arguments stored. */
  async findStoredImage(bytes: Buffer, ownerId: string | null): Promise<UploadedImage | undefined> {
    const image = await this.repository.findByDeduplicationKey(getDeduplicationKey(bytes, ownerId));
    return image && toUploadedImage(image);
  }

  findImageBytes(id: string): Promise<Buffer | undefined> {
    return this.repository.findBytes(id);
  }

  async getOwnedImage(id: string, ownerId: string): Promise<UploadedImage> {
    const image = await this.repository.findOwnedImage(id, ownerId);
    if (!image) throw new NotFoundError('Image', id);
    return toUploadedImage(image);
  }

  async getImageBytes(id: string): Promise<Buffer> {
    const bytes = await this.findImageBytes(id);
    if (!bytes) throw new NotFoundError('Image', id);
    return bytes;
  }

  deleteOwnedImages(ids: string[], ownerId: string, executor?: Executor): Promise<void> {
    return this.repository.deleteOwnedImages(ids, ownerId, executor);
  }

  deleteAllOwnedImages(executor: Executor, ownerId: string): Promise<void> {
    return this.repository.deleteAllOwnedImages(executor, ownerId);
  }

  /** Keeps the images, without `ownerId` and the deduplication keys that contain it. */
  anonymizeOwnedImages(executor: Executor, ownerId: string): Promise<void> {
    return this.repository.clearOwner(executor, ownerId);
  }

  private async insertImage(
    bytes: Buffer,
    ownerId: string | null,
    deduplicationKey: string | null,
  ): Promise<UploadedImage> {
    const image = await encodeImage(bytes);
    const upload = { ...image, ownerId, deduplicationKey, createdAt: this.clock.now() };
    return toUploadedImage(await this.repository.insertImage(upload));
  }
}

function getDeduplicationKey(bytes: Buffer, ownerId: string | null): string {
  return `${ownerId}:${createHash('sha256').update(bytes).digest('base64url')}`;
}

function toUploadedImage({ id, width, height }: ImageRow): UploadedImage {
  return { id, url: getImageUrl(id), width, height };
}
