import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, inArray, lte, not, type SQL, sql } from 'drizzle-orm';

import { Database, type Executor } from '../common/database/database.js';
import { users } from '../users/users.tables.js';
import type { NotificationPreferences } from './notifications.schemas.js';
import {
  type NewNotificationRow,
  notificationPreferences,
  type NotificationRow,
  notifications,
} from './notifications.tables.js';

@Injectable()
export class NotificationsRepository {
  constructor(private readonly database: Database) {}

  async insertNotifications(executor: Executor, rows: NewNotificationRow[]): Promise<void> {
    if (rows.length > 0) {
      await executor.insert(notifications).values(rows);
    }
  }

  listNotifications(
    userId: string,
    rowCount: number,
    after?: [createdAt: string, id: string],
  ): Promise<(NotificationRow & { actorName: string | null })[]> {
    const isAfterCursor =
      after && sql`(${notifications.createdAt}, ${notifications.id}) < (${after[0]}, ${after[1]})`;
    return this.database
      .select({ ...getTableColumns(notifications), actorName: users.displayName })
      .from(notifications)
      .leftJoin(users, eq(users.id, notifications.actorId))
      .where(and(eq(notifications.userId, userId), isAfterCursor))
      .orderBy(desc(notifications.createdAt), desc(notifications.id))
      .limit(rowCount);
  }

  async countUnread(userId: string): Promise<number> {
    return this.database.$count(notifications, matchUnread(userId));
  }

  async markRead(userId: string, until: Date): Promise<void> {
    await this.database
      .update(notifications)
      .set({ isRead: true })
      .where(and(matchUnread(userId), lte(notifications.createdAt, until)));
  }

  async findPreferences(
    executor: Executor,
    userIds: string[],
  ): Promise<Map<string, NotificationPreferences>> {
    const rows = await executor
      .select()
      .from(notificationPreferences)
      .where(inArray(notificationPreferences.userId, userIds));
    return new Map(rows.map(({ userId, ...preferences }) => [userId, preferences]));
  }

  async savePreferences(userId: string, preferences: NotificationPreferences): Promise<void> {
    await this.database
      .insert(notificationPreferences)
      .values({ userId, ...preferences })
      .onConflictDoUpdate({ target: notificationPreferences.userId, set: preferences });
  }
}

function matchUnread(userId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), not(notifications.isRead));
}
