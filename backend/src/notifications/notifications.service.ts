import { Injectable } from '@nestjs/common';
import { z } from 'zod';

import { Clock } from '../common/clock.js';
import { Database, type Executor } from '../common/database/database.js';
import { decodeCursor, type Page, type PageQuery, toPage } from '../common/pagination.js';
import { dateTimeSchema, idSchema } from '../common/validation/field-schemas.js';
import { NotificationsRepository } from './notifications.repository.js';
import type {
  Notification,
  NotificationEvent,
  NotificationPreferences,
  UnreadCount,
} from './notifications.schemas.js';

const CATEGORY_BY_KIND: Record<NotificationEvent['kind'], keyof NotificationPreferences> = {
  friendRequested: 'friends',
  friendAccepted: 'friends',
  mentorLinked: 'mentors',
  doubtReplied: 'doubts',
  regraded: 'regrades',
};

const DEFAULT_PREFERENCES: NotificationPreferences = {
  friends: true,
  mentors: true,
  doubts: true,
  regrades: true,
};

const sortKeySchema = z.tuple([dateTimeSchema, idSchema]);

interface NewNotification {
  userId: string;
  actorId?: string;
  event: NotificationEvent;
}

@Injectable()
export class NotificationsService {
  constructor(
    private readonly database: Database,
    private readonly repository: NotificationsRepository,
    private readonly clock: Clock,
  ) {}

  /** Adds to the users' inboxes, except where a user has turned the event's category off. */
  async notifyUsers(executor: Executor, newNotifications: NewNotification[]): Promise<void> {
    const userIds = newNotifications.map(({ userId }) => userId);
    const preferencesByUserId = await this.repository.findPreferences(executor, userIds);
    const createdAt = this.clock.now();
    const rows = newNotifications
      .filter(({ userId, event }) => {
        const preferences = preferencesByUserId.get(userId) ?? DEFAULT_PREFERENCES;
        return preferences[CATEGORY_BY_KIND[event.kind]];
      })
      .map((notification) => ({ ...notification, createdAt }));
    await this.repository.insertNotifications(executor, rows);
  }

  async listNotifications(userId: string, query: PageQuery): Promise<Page<Notification>> {
    const after = decodeCursor(query.cursor, sortKeySchema);
    const rows = await this.repository.listNotifications(userId, query.limit + 1, after);
    const items = rows.map(({ id, event, actorId, actorName, isRead, createdAt }) => ({
      id,
      event,
      actorId,
      actorName,
      isRead,
      createdAt: createdAt.toISOString(),
    }));
    return toPage(items, query.limit, (item) => [item.createdAt, item.id]);
  }

  async getUnreadCount(userId: string): Promise<UnreadCount> {
    return { unreadCount: await this.repository.countUnread(userId) };
  }

  async markRead(userId: string, until: Date): Promise<void> {
    await this.repository.markRead(userId, until);
  }

  async getPreferences(userId: string): Promise<NotificationPreferences> {
    const preferencesByUserId = await this.repository.findPreferences(this.database, [userId]);
    return preferencesByUserId.get(userId) ?? DEFAULT_PREFERENCES;
  }

  async savePreferences(userId: string, preferences: NotificationPreferences): Promise<void> {
    await this.repository.savePreferences(userId, preferences);
  }
}
