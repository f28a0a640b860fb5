import { Injectable } from '@nestjs/common';
import { and, eq, inArray } from 'drizzle-orm';

import { Database } from '../common/database/database.js';
import { uploads } from '../uploads/uploads.tables.js';
import { glyphs } from './rich-text.tables.js';
import type { ImageSize } from './source/build-document.js';

type GlyphRow = typeof glyphs.$inferSelect;

@Injectable()
export class RichTextRepository {
  constructor(private readonly database: Database) {}

  async insertGlyphs(rows: GlyphRow[]): Promise<void> {
    // One order of insertion keeps concurrent batches from deadlocking.
    const sortedRows = rows.toSorted((left, right) => (left.id < right.id ? -1 : 1));
    await this.database.insert(glyphs).values(sortedRows).onConflictDoNothing();
  }

  findGlyphs(ids: string[]): Promise<GlyphRow[]> {
    return this.database.select().from(glyphs).where(inArray(glyphs.id, ids));
  }

  /** Finds figures only: a post's image can be swept, hidden or deleted. */
  findImageSizes(ids: string[]): Promise<(ImageSize & { id: string })[]> {
    return this.database
      .select({ id: uploads.id, width: uploads.width, height: uploads.height })
      .from(uploads)
      .where(and(inArray(uploads.id, ids), eq(uploads.kind, 'figure')));
  }
}
