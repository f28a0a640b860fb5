import { Injectable } from '@nestjs/common';
import { and, eq, lt } from 'drizzle-orm';

import type { Transaction } from '../common/database/database.js';
import type { PurchaseKey } from './purchases.repository.js';
import type { Store } from './purchases.schemas.js';
import { refunds } from './purchases.tables.js';
import type { RefundChange } from './stores/receipt-verifiers.js';

@Injectable()
export class RefundsRepository {
  /** Returns false, and saves nothing, when the same or a later change is stored. */
  async saveChange(transaction: Transaction, store: Store, change: RefundChange): Promise<boolean> {
    const rows = await transaction
      .insert(refunds)
      .values({ store, ...change })
      .onConflictDoUpdate({
        target: [refunds.store, refunds.storeKey],
        set: change,
        setWhere: lt(refunds.changedAt, change.changedAt),
      })
      .returning();
    return rows.length > 0;
  }

  async isRefunded(transaction: Transaction, { store, storeKey }: PurchaseKey): Promise<boolean> {
    const [row] = await transaction
      .select()
      .from(refunds)
      .where(and(eq(refunds.store, store), eq(refunds.storeKey, storeKey)));
    return row?.isRefunded ?? false;
  }
}
