import { boolean, index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../common/database/columns.js';
import { users } from '../users/users.tables.js';
import type { NotificationEvent } from './notifications.schemas.js';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The user who caused the event. */
    actorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    event: jsonb().$type<NotificationEvent>().notNull(),
    isRead: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('notifications_inbox_index').on(table.userId, table.createdAt, table.id),
    index('notifications_actor_id_index').on(table.actorId),
  ],
);

/** A user without a row receives every category. */
export const notificationPreferences = pgTable('notification_preferences', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  friends: boolean().notNull(),
  mentors: boolean().notNull(),
  doubts: boolean().notNull(),
  regrades: boolean().notNull(),
});

export type NotificationRow = typeof notifications.$inferSelect;
export type NewNotificationRow = typeof notifications.$inferInsert;
