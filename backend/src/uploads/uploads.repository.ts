import { Injectable } from '@nestjs/common';
import { and, eq, lte, ne, sql } from 'drizzle-orm';

import { Database, type Executor } from '../common/database/database.js';
import { getFirstRow } from '../common/database/first-row.js';
import { type NewUploadRow, type UploadRow, uploads } from './uploads.tables.js';

export interface ImageRow {
  id: string;
  width: number;
  height: number;
}

export type ImageFile = Pick<UploadRow, 'kind' | 'webpBytes'>;

const IMAGE_COLUMNS = { id: uploads.id, width: uploads.width, height: uploads.height };
const isAttached = eq(uploads.kind, 'attached');

@Injectable()
export class UploadsRepository {
  constructor(private readonly database: Database) {}

  /** Returns the existing row if a concurrent request stored the same deduplication key. */
  async insertImage(upload: NewUploadRow): Promise<ImageRow> {
    const rows = await this.database
      .insert(uploads)
      .values(upload)
      .onConflictDoUpdate({
        target: uploads.deduplicationKey,
        set: { deduplicationKey: sql`excluded.deduplication_key` },
      })
      .returning(IMAGE_COLUMNS);
    return getFirstRow(rows);
  }

  async findByDeduplicationKey(key: string): Promise<ImageRow | undefined> {
    const [row] = await this.database
      .select(IMAGE_COLUMNS)
      .from(uploads)
      .where(eq(uploads.deduplicationKey, key));
    return row;
  }

  async findFile(id: string): Promise<ImageFile | undefined> {
    const [row] = await this.database
      .select({ kind: uploads.kind, webpBytes: uploads.webpBytes })
      .from(uploads)
      .where(eq(uploads.id, id));
    return row;
  }

  /** Returns false unless `id` is a pending upload of `ownerId`. */
  async markAttached(executor: Executor, id: string, ownerId: string): Promise<boolean> {
    const rows = await executor
      .update(uploads)
      .set({ kind: 'attached' })
      .where(and(eq(uploads.id, id), eq(uploads.ownerId, ownerId), eq(uploads.kind, 'pending')))
      .returning({ id: uploads.id });
    return rows.length > 0;
  }

  async replaceAttachedId(executor: Executor, id: string): Promise<void> {
    await executor
      .update(uploads)
      .set({ id: sql`gen_random_uuid()` })
      .where(and(eq(uploads.id, id), isAttached));
  }

  async deleteAttached(executor: Executor, id: string): Promise<void> {
    await executor.delete(uploads).where(and(eq(uploads.id, id), isAttached));
  }

  async deletePostImages(executor: Executor, ownerId: string): Promise<void> {
    await executor
      .delete(uploads)
      .where(and(eq(uploads.ownerId, ownerId), ne(uploads.kind, 'figure')));
  }

  async clearOwner(executor: Executor, ownerId: string): Promise<void> {
    await executor
      .update(uploads)
      .set({ ownerId: null, deduplicationKey: null })
      .where(eq(uploads.ownerId, ownerId));
  }

  async deletePending(createdUntil: Date): Promise<void> {
    await this.database
      .delete(uploads)
      .where(and(eq(uploads.kind, 'pending'), lte(uploads.createdAt, createdUntil)));
  }
}
