import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../common/database/columns.js';
import { users } from '../users/users.tables.js';

export const passwordCredentials = pgTable('password_credentials', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  passwordHash: text().notNull(),
});

export const loginSessions = pgTable(
  'login_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('login_sessions_token_hash_unique'),
    expiresAt: instant().notNull(),
  },
  (table) => [index('login_sessions_user_id_index').on(table.userId)],
);

export type NewLoginSessionRow = typeof loginSessions.$inferInsert;
