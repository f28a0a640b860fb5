import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, lte, or, type SQL, sql } from 'drizzle-orm';

import { series, type SeriesRow } from '../catalog/catalog.tables.js';
import { Database, type Executor, type Transaction } from '../common/database/database.js';
import { getFirstRow } from '../common/database/first-row.js';
import { users } from '../users/users.tables.js';
import { getProductId, parseDefaultProductId } from './product-ids.js';
import type { Store } from './purchases.schemas.js';
import { type NewPurchaseRow, type PurchaseRow, purchases } from './purchases.tables.js';

export type TitledPurchaseRow = PurchaseRow & { seriesTitle: string };

export interface PurchaseKey {
  store: Store;
  storeKey: string;
}

@Injectable()
export class PurchasesRepository {
  constructor(private readonly database: Database) {}

  /** Serializes the writers of one store purchase, also before it has a row. */
  runWithLock<Result>(
    { store, storeKey }: PurchaseKey,
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction(async (transaction) => {
      const lockName = `purchase:${store}:${storeKey}`;
      await transaction.execute(
        sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`,
      );
      return work(transaction);
    });
  }

  async findByKey(executor: Executor, key: PurchaseKey): Promise<PurchaseRow | undefined> {
    const [row] = await executor.select().from(purchases).where(matchKey(key));
    return row;
  }

  async savePurchase(transaction: Transaction, row: NewPurchaseRow): Promise<PurchaseRow> {
    const rows = await transaction
      .insert(purchases)
      .values(row)
      .onConflictDoUpdate({ target: [purchases.store, purchases.storeKey], set: row })
      .returning();
    return getFirstRow(rows);
  }

  async updateProgress(
    executor: Executor,
    key: PurchaseKey,
    changes: Partial<Pick<PurchaseRow, 'status' | 'nextCheckAt'>>,
  ): Promise<void> {
    await executor.update(purchases).set(changes).where(matchKey(key));
  }

  /** Takes one due purchase and postpones it, so that other instances skip it and a crash retries. */
  async claimDuePurchase(now: Date, retryAt: Date): Promise<PurchaseRow | undefined> {
    const dueId = this.database
      .select({ id: purchases.id })
      .from(purchases)
      .where(lte(purchases.nextCheckAt, now))
      .orderBy(purchases.nextCheckAt)
      .limit(1)
      .for('update', { skipLocked: true });
    const [row] = await this.database
      .update(purchases)
      .set({ nextCheckAt: retryAt })
      .where(eq(purchases.id, dueId))
      .returning();
    return row;
  }

  listPurchases(
    userId: string,
    seriesId: string | undefined,
    rowCount: number,
    after?: [createdAt: string, id: string],
  ): Promise<TitledPurchaseRow[]> {
    return this.database
      .select({ ...getTableColumns(purchases), seriesTitle: series.title })
      .from(purchases)
      .innerJoin(series, eq(series.id, purchases.seriesId))
      .where(
        and(
          eq(purchases.userId, userId),
          seriesId ? eq(purchases.seriesId, seriesId) : undefined,
          after && sql`(${purchases.createdAt}, ${purchases.id}) < (${after[0]}, ${after[1]})`,
        ),
      )
      .orderBy(desc(purchases.createdAt), desc(purchases.id))
      .limit(rowCount);
  }

  async findSeriesById(id: string): Promise<SeriesRow | undefined> {
    const [row] = await this.database.select().from(series).where(eq(series.id, id));
    return row;
  }

  async getSeriesTitle(id: string): Promise<string> {
    return getFirstRow(await this.database.select().from(series).where(eq(series.id, id))).title;
  }

  async findSeriesByProductId(
    executor: Executor,
    productId: string,
  ): Promise<SeriesRow | undefined> {
    const seriesId = parseDefaultProductId(productId);
    const rows = await executor
      .select()
      .from(series)
      .where(
        or(eq(series.storeProductId, productId), seriesId ? eq(series.id, seriesId) : undefined),
      );
    return rows.find((row) => getProductId(row) === productId);
  }

  async hasUser(executor: Executor, userId: string): Promise<boolean> {
    return (await executor.$count(users, eq(users.id, userId))) > 0;
  }
}

function matchKey({ store, storeKey }: PurchaseKey): SQL | undefined {
  return and(eq(purchases.store, store), eq(purchases.storeKey, storeKey));
}
