import { createHash } from 'node:crypto';

import { Injectable, type OnModuleInit } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import type { Executor } from '../common/database/database.js';
import { addMs, DAY_MS, HOUR_MS } from '../common/durations.js';
import { InvalidFieldError, NotFoundError } from '../common/errors/api-error.js';
import type { AuthUser } from '../common/http/access.js';
import { PeriodicTasks } from '../common/jobs/periodic-tasks.js';
import { type RateLimit, RateLimiter } from '../common/rate-limits/rate-limiter.js';
import { encodeImage } from './encode-image.js';
import { getImageUrl } from './image-url.js';
import { type ImageFile, type ImageRow, UploadsRepository } from './uploads.repository.js';
import type { UploadedImage, UploadQuery } from './uploads.schemas.js';
import type { NewUploadRow } from './uploads.tables.js';

const UPLOADS_PER_USER: RateLimit = { name: 'uploadsPerUser', maxCount: 30, windowMs: HOUR_MS };
const PENDING_LIFETIME_MS = 7 * DAY_MS;

@Injectable()
export class UploadsService implements OnModuleInit {
  constructor(
    private readonly repository: UploadsRepository,
    private readonly rateLimiter: RateLimiter,
    private readonly clock: Clock,
    private readonly periodicTasks: PeriodicTasks,
  ) {}

  onModuleInit(): void {
    this.periodicTasks.register({
      name: 'deletePendingUploads',
      intervalMs: HOUR_MS,
      run: () => this.repository.deletePending(addMs(this.clock.now(), -PENDING_LIFETIME_MS)),
    });
  }

  /** Each upload is a separate image, so deleting one post's image leaves another's intact. */
  async uploadImage(
    bytes: Buffer,
    user: AuthUser,
    purpose: UploadQuery['purpose'],
  ): Promise<UploadedImage> {
    if (user.role !== 'editor') await this.rateLimiter.consume(UPLOADS_PER_USER, user.id);
    const kind = user.role === 'editor' && purpose === 'figure' ? 'figure' : 'pending';
    return this.insertImage(bytes, { kind, ownerId: user.id });
  }

  /** Equal bytes of one owner give the same URL, so a repeated import gives equal sources. */
  async storeImage(bytes: Buffer, ownerId: string | null): Promise<UploadedImage> {
    const storedImage = await this.findStoredImage(bytes, ownerId);
    if (storedImage) return storedImage;
    const deduplicationKey = getDeduplicationKey(bytes, ownerId);
    return this.insertImage(bytes, { kind: 'figure', ownerId, deduplicationKey });
  }

  /** Returns what an earlier `storeImage` call with these arguments stored. */
  async findStoredImage(bytes: Buffer, ownerId: string | null): Promise<UploadedImage | undefined> {
    const image = await this.repository.findByDeduplicationKey(getDeduplicationKey(bytes, ownerId));
    return image && toUploadedImage(image);
  }

  async findImageBytes(id: string): Promise<Buffer | undefined> {
    return (await this.repository.findFile(id))?.webpBytes;
  }

  async getImageBytes(id: string): Promise<Buffer> {
    return (await this.getImageFile(id)).webpBytes;
  }

  async getImageFile(id: string): Promise<ImageFile> {
    const file = await this.repository.findFile(id);
    if (!file) throw new NotFoundError('Image', id);
    return file;
  }

  /** Takes a pending upload of `ownerId` for one post, which exempts it from the sweep. */
  async attachImage(executor: Executor, imageId: string, ownerId: string): Promise<void> {
    if (await this.repository.markAttached(executor, imageId, ownerId)) return;
    throw new InvalidFieldError(
      'imageId',
      'unknownImage',
      'must be an unused post upload of the author',
    );
  }

  /** Gives an attached image a new id, so that every URL served so far answers 404. */
  revokeImageUrl(executor: Executor, imageId: string): Promise<void> {
    return this.repository.replaceAttachedId(executor, imageId);
  }

  deleteAttachedImage(executor: Executor, imageId: string): Promise<void> {
    return this.repository.deleteAttached(executor, imageId);
  }

  /** Deletes the pending and attached images of `ownerId`. Figures stay. */
  deletePostImages(executor: Executor, ownerId: string): Promise<void> {
    return this.repository.deletePostImages(executor, ownerId);
  }

  /** Keeps the images, without `ownerId` and the deduplication keys that contain it. */
  anonymizeOwnedImages(executor: Executor, ownerId: string): Promise<void> {
    return this.repository.clearOwner(executor, ownerId);
  }

  private async insertImage(
    bytes: Buffer,
    attributes: Pick<NewUploadRow, 'kind' | 'ownerId' | 'deduplicationKey'>,
  ): Promise<UploadedImage> {
    const upload = { ...(await encodeImage(bytes)), ...attributes, createdAt: this.clock.now() };
    return toUploadedImage(await this.repository.insertImage(upload));
  }
}

function getDeduplicationKey(bytes: Buffer, ownerId: string | null): string {
  return `${ownerId}:${createHash('sha256').update(bytes).digest('base64url')}`;
}

export function toUploadedImage({ id, width, height }: ImageRow): UploadedImage {
  return { id, url: getImageUrl(id), width, height };
}
