import { index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { series } from '../catalog/catalog.tables.js';
import { instant } from '../common/database/columns.js';
import { users } from '../users/users.tables.js';

export const purchaseStatusEnum = pgEnum('purchase_status', ['pending', 'paid', 'failed']);

export const purchases = pgTable(
  'purchases',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null after the account is deleted. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    seriesId: uuid()
      .notNull()
      .references(() => series.id),
    orderId: text().notNull().unique('purchases_order_id_unique'),
    amountInr: integer().notNull(),
    status: purchaseStatusEnum().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('purchases_user_index').on(table.userId, table.seriesId),
    index('purchases_series_index').on(table.seriesId),
  ],
);
