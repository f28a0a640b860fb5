import { Injectable } from '@nestjs/common';

import { RichTextRepository } from './rich-text.repository.js';
import type { GlyphTable } from './rich-text.schemas.js';

/** The glyphs table behind a cache, which the finite number of glyphs in the fonts bounds. */
@Injectable()
export class GlyphStore {
  private readonly storedOutlines = new Map<string, string>();

  constructor(private readonly repository: RichTextRepository) {}

  async saveGlyphs(table: GlyphTable): Promise<void> {
    const newGlyphs = Object.entries(table)
      .filter(([id]) => !this.storedOutlines.has(id))
      .map(([id, outline]) => ({ id, outline }));
    if (newGlyphs.length === 0) return;
    await this.repository.insertGlyphs(newGlyphs);
    for (const { id, outline } of newGlyphs) this.storedOutlines.set(id, outline);
  }

  async getGlyphs(ids: readonly string[]): Promise<GlyphTable> {
    const uniqueIds = [...new Set(ids)];
    const uncachedIds = uniqueIds.filter((id) => !this.storedOutlines.has(id));
    if (uncachedIds.length > 0) {
      const rows = await this.repository.findGlyphs(uncachedIds);
      for (const { id, outline } of rows) this.storedOutlines.set(id, outline);
    }
    return Object.fromEntries(uniqueIds.map((id) => [id, this.getOutline(id)]));
  }

  /** Throws, because a formula drawn without one of its symbols would mislead the reader. */
  private getOutline(id: string): string {
    const outline = this.storedOutlines.get(id);
    if (outline === undefined) throw new Error(`Glyph ${id} is missing from the glyphs table`);
    return outline;
  }
}
