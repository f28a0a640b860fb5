import { availableParallelism } from 'node:os';

import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { LRUCache } from 'lru-cache';

import { GlyphStore } from './glyph-store.js';
import { FormulaPool } from './typesetting/formula-pool.js';
import { findTexViolation } from './typesetting/prepare-tex.js';
import type { FormulaResult } from './typesetting/typeset-formulas.js';

const INTERACTIVE_PROCESS_COUNT = 2;
const MAX_BULK_PROCESS_COUNT = 3;
const BATCH_SIZE = 50;
const MAX_CACHED_CHARACTER_COUNT = 8_000_000;

export type Priority = 'interactive' | 'bulk';

type ResultsByTex = Map<string, FormulaResult>;

/** Typesets each distinct formula once and stores its glyphs before it returns the result. */
@Injectable()
export class FormulaTypesetter implements OnApplicationShutdown {
  /** Separate pools keep a preview or a save from queueing behind an import. */
  private readonly pools: Record<Priority, FormulaPool> = {
    interactive: new FormulaPool(INTERACTIVE_PROCESS_COUNT),
    bulk: new FormulaPool(Math.min(MAX_BULK_PROCESS_COUNT, availableParallelism())),
  };

  private readonly cache = new LRUCache<string, FormulaResult>({
    maxSize: MAX_CACHED_CHARACTER_COUNT,
    sizeCalculation: (result, tex) => tex.length + JSON.stringify(result).length,
  });

  constructor(private readonly glyphStore: GlyphStore) {}

  async typesetAll(texs: readonly string[], priority: Priority): Promise<ResultsByTex> {
    const results: ResultsByTex = new Map();
    const pendingTexs: string[] = [];
    for (const tex of new Set(texs)) {
      const violation = findTexViolation(tex);
      const result = violation === null ? this.cache.get(tex) : { error: violation };
      if (result) results.set(tex, result);
      else pendingTexs.push(tex);
    }
    const batches = Array.from({ length: Math.ceil(pendingTexs.length / BATCH_SIZE) }, (_, index) =>
      pendingTexs.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
    );
    await Promise.all(
      batches.map((batch) => this.typesetBatch(batch, this.pools[priority], results)),
    );
    return results;
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.all(Object.values(this.pools).map((pool) => pool.close()));
  }

  /** After a crash or a timeout, retries the formulas singly so that only the cause is refused. */
  private async typesetBatch(
    texs: string[],
    pool: FormulaPool,
    results: ResultsByTex,
  ): Promise<void> {
    if (await this.tryTypesetBatch(texs, pool, results)) return;
    for (const tex of texs) {
      if (await this.tryTypesetBatch([tex], pool, results)) continue;
      // Not cached, because the cause may have been the load on the machine.
      results.set(tex, { error: 'The formula needs too much time or memory' });
    }
  }

  private async tryTypesetBatch(
    texs: string[],
    pool: FormulaPool,
    results: ResultsByTex,
  ): Promise<boolean> {
    const batch = await pool.typesetBatch(texs);
    if (!batch) return false;
    await this.glyphStore.saveGlyphs(batch.glyphs);
    for (const [tex, result] of batch.results) {
      this.cache.set(tex, result);
      results.set(tex, result);
    }
    return true;
  }
}
