import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../common/database/columns.js';
import { users } from '../users/users.tables.js';

export const passwordCredentials = pgTable('password_credentials', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  passwordHash: text().notNull(),
  /** True when the password's owner has proved that they receive mail at the user's email. */
  isEmailVerified: boolean().notNull(),
});

export const googleIdentities = pgTable(
  'google_identities',
  {
    subject: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    isEmailVerified: boolean().notNull(),
  },
  (table) => [index('google_identities_user_id_index').on(table.userId)],
);

/** One row per user: a new reset link replaces the earlier one. */
export const passwordResetTokens = pgTable('password_reset_tokens', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  tokenHash: text().notNull().unique('password_reset_tokens_token_hash_unique'),
  expiresAt: instant().notNull(),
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

export type PasswordCredentialRow = typeof passwordCredentials.$inferSelect;
export type GoogleIdentityRow = typeof googleIdentities.$inferSelect;
export type PasswordResetTokenRow = typeof passwordResetTokens.$inferSelect;
export type NewLoginSessionRow = typeof loginSessions.$inferInsert;
