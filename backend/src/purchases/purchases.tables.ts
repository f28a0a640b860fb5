import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { series } from '../catalog/catalog.tables.js';
import { instant } from '../common/database/columns.js';
import { users } from '../users/users.tables.js';
import { purchaseStatusSchema, storeSchema } from './purchases.schemas.js';

export const purchaseStatusEnum = pgEnum('purchase_status', purchaseStatusSchema.enum);
export const storeEnum = pgEnum('store', storeSchema.enum);

export const purchases = pgTable(
  'purchases',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null after the account is deleted. No other column identifies the user. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    seriesId: uuid()
      .notNull()
      .references(() => series.id),
    store: storeEnum().notNull(),
    /** The store's permanent id of the purchase. */
    storeKey: text().notNull(),
    productId: text().notNull(),
    orderId: text(),
    amountInr: integer().notNull(),
    status: purchaseStatusEnum().notNull(),
    /** False for a receipt submitted during a store outage. Such a row reserves nothing. */
    isVerified: boolean().notNull(),
    /** Null when the purchase needs neither a recheck nor an acknowledgement. */
    nextCheckAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('purchases_store_key_unique').on(table.store, table.storeKey),
    check('purchases_paid_is_verified', sql`${table.status} <> 'paid' or ${table.isVerified}`),
    index('purchases_user_index').on(table.userId, table.seriesId),
    index('purchases_series_index').on(table.seriesId),
    index('purchases_next_check_index')
      .on(table.nextCheckAt)
      .where(sql`${table.nextCheckAt} is not null`),
  ],
);
export type PurchaseRow = typeof purchases.$inferSelect;
export type NewPurchaseRow = typeof purchases.$inferInsert;

/** Separate from `purchases`, because a refund can arrive before its receipt is submitted. */
export const refunds = pgTable(
  'refunds',
  {
    store: storeEnum().notNull(),
    storeKey: text().notNull(),
    /** False after the store has reversed the refund. */
    isRefunded: boolean().notNull(),
    /** Orders notifications that arrive late or twice. */
    changedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.store, table.storeKey] })],
);
