import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../common/database/columns.js';
import { users } from '../users/users.tables.js';

export const friendshipStatusEnum = pgEnum('friendship_status', [
  'pending',
  'accepted',
  'declined',
]);

/** One row per pair of students. A declined row stays, and stops its sender from asking again. */
export const friendships = pgTable(
  'friendships',
  {
    id: uuid().primaryKey().defaultRandom(),
    senderId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    recipientId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    status: friendshipStatusEnum().notNull(),
    updatedAt: instant().notNull(),
  },
  ({ senderId, recipientId }) => [
    uniqueIndex('friendships_pair_unique').on(
      sql`least(${senderId}, ${recipientId})`,
      sql`greatest(${senderId}, ${recipientId})`,
    ),
    index('friendships_sender_index').on(senderId),
    index('friendships_recipient_index').on(recipientId),
    check('friendships_has_two_users', sql`${senderId} <> ${recipientId}`),
  ],
);

export type FriendshipRow = typeof friendships.$inferSelect;
