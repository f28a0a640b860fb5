import { Injectable } from '@nestjs/common';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import { Database, type Executor } from '../common/database/database.js';
import { getFirstRow } from '../common/database/first-row.js';
import { type NewUploadRow, uploads } from './uploads.tables.js';

export interface ImageRow {
  id: string;
  width: number;
  height: number;
}

const IMAGE_COLUMNS = { id: uploads.id, width: uploads.width, height: uploads.height };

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

  findByDeduplicationKey(key: string): Promise<ImageRow | undefined> {
    return this.findImage(eq(uploads.deduplicationKey, key));
  }

  findOwnedImage(id: string, ownerId: string): Promise<ImageRow | undefined> {
    return this.findImage(and(eq(uploads.id, id), eq(uploads.ownerId, ownerId)));
  }

  async findBytes(id: string): Promise<Buffer | undefined> {
    const [row] = await this.database
      .select({ webpBytes: uploads.webpBytes })
      .from(uploads)
      .where(eq(uploads.id, id));
    return row?.webpBytes;
  }

  async deleteOwnedImages(
    ids: string[],
    ownerId: string,
    executor: Executor = this.database,
  ): Promise<void> {
    await executor
      .delete(uploads)
      .where(and(inArray(uploads.id, ids), eq(uploads.ownerId, ownerId)));
  }

  async deleteAllOwnedImages(executor: Executor, ownerId: string): Promise<void> {
    await executor.delete(uploads).where(eq(uploads.ownerId, ownerId));
  }

  async clearOwner(executor: Executor, ownerId: string): Promise<void> {
    await executor
      .update(uploads)
      .set({ ownerId: null, deduplicationKey: null })
      .where(eq(uploads.ownerId, ownerId));
  }

  private async findImage(condition: SQL | undefined): Promise<ImageRow | undefined> {
    const [row] = await this.database.select(IMAGE_COLUMNS).from(uploads).where(condition);
    return row;
  }
}
