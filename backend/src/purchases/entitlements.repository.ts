import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';

import { isAnyOf } from '../common/database/any-of.js';
import type { Executor } from '../common/database/database.js';
import { purchases } from './purchases.tables.js';

@Injectable()
export class EntitlementsRepository {
  async listPaidSeriesIds(
    executor: Executor,
    userId: string,
    seriesIds: string[],
  ): Promise<string[]> {
    const rows = await executor
      .select({ seriesId: purchases.seriesId })
      .from(purchases)
      .where(
        and(
          eq(purchases.userId, userId),
          isAnyOf(purchases.seriesId, seriesIds),
          eq(purchases.status, 'paid'),
        ),
      );
    return rows.map((row) => row.seriesId);
  }
}
