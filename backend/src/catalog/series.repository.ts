import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { isAnyOf } from '../common/database/any-of.js';
import type { Executor } from '../common/database/database.js';
import { getFirstRow } from '../common/database/first-row.js';
import { purchases } from '../purchases/purchases.tables.js';
import { series, type SeriesRow, tests } from './catalog.tables.js';

type NewSeriesRow = typeof series.$inferInsert;

@Injectable()
export class SeriesRepository {
  async findById(executor: Executor, id: string): Promise<SeriesRow | undefined> {
    const [row] = await executor.select().from(series).where(eq(series.id, id));
    return row;
  }

  async insertSeries(executor: Executor, row: NewSeriesRow): Promise<SeriesRow> {
    return getFirstRow(await executor.insert(series).values(row).returning());
  }

  async updateSeries(
    executor: Executor,
    id: string,
    changes: Partial<NewSeriesRow>,
  ): Promise<SeriesRow | undefined> {
    const [row] = await executor.update(series).set(changes).where(eq(series.id, id)).returning();
    return row;
  }

  async deleteSeries(executor: Executor, id: string): Promise<boolean> {
    const rows = await executor.delete(series).where(eq(series.id, id)).returning();
    return rows.length > 0;
  }

  async hasPurchase(executor: Executor, id: string): Promise<boolean> {
    return (await executor.$count(purchases, eq(purchases.seriesId, id))) > 0;
  }

  listTestPositions(executor: Executor, id: string): Promise<{ id: string; position: number }[]> {
    return executor
      .select({ id: tests.id, position: tests.position })
      .from(tests)
      .where(eq(tests.seriesId, id))
      .orderBy(tests.position);
  }

  /** Puts the tests in the series in the order given, and returns how many of them exist. */
  async assignTests(executor: Executor, id: string, testIds: string[]): Promise<number> {
    const { rowCount } = await executor
      .update(tests)
      .set({
        seriesId: id,
        position: sql`array_position(${sql.param(testIds)}::uuid[], ${tests.id})`,
        version: sql`${tests.version} + (${tests.seriesId} <> ${id})::int`,
      })
      .where(and(isAnyOf(tests.id, testIds), isNotNull(tests.seriesId)));
    return rowCount ?? 0;
  }
}
