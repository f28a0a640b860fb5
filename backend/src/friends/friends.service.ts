import { Injectable } from '@nestjs/common';
import { z } from 'zod';

import { Clock } from '../common/clock.js';
import { Database, type Transaction } from '../common/database/database.js';
import { DAY_MS } from '../common/durations.js';
import { ApiError, NotFoundError } from '../common/errors/api-error.js';
import { decodeCursor, type PageQuery, toPage } from '../common/pagination.js';
import { type RateLimit, RateLimiter } from '../common/rate-limits/rate-limiter.js';
import { idSchema } from '../common/validation/field-schemas.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { CodeLookupService } from '../users/code-lookup.service.js';
import { displayNameSchema } from '../users/users.schemas.js';
import { FriendsRepository } from './friends.repository.js';
import { type Friendship, type FriendshipPage, friendshipStateSchema } from './friends.schemas.js';
import type { FriendshipRow } from './friends.tables.js';

/** Counts friends and sent requests. Received ones are left out, as others could fill the limit. */
const MAX_FRIEND_COUNT = 200;

const FRIEND_REQUESTS_PER_USER: RateLimit = {
  name: 'friendRequestsPerUser',
  maxCount: 60,
  windowMs: DAY_MS,
};

const sortKeySchema = z.tuple([friendshipStateSchema, displayNameSchema, idSchema]);

@Injectable()
export class FriendsService {
  constructor(
    private readonly database: Database,
    private readonly repository: FriendsRepository,
    private readonly codeLookupService: CodeLookupService,
    private readonly notificationsService: NotificationsService,
    private readonly rateLimiter: RateLimiter,
    private readonly clock: Clock,
  ) {}

  async listFriendships(userId: string, query: PageQuery): Promise<FriendshipPage> {
    const after = decodeCursor(query.cursor, sortKeySchema);
    const rows = await this.repository.listFriendships(userId, query.limit + 1, after);
    const counts = await this.repository.countByState(this.database, userId);
    const items = rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
    return {
      ...toPage(items, query.limit, ({ state, displayName, id }) => [state, displayName, id]),
      friendCount: counts.accepted,
      receivedCount: counts.received,
    };
  }

  listFriendIds(userId: string): Promise<string[]> {
    return this.repository.listFriendIds(userId);
  }

  /** Accepts instead when the owner of `code` has asked first. Repeating a request is harmless. */
  async sendRequest(userId: string, code: string): Promise<Friendship> {
    const recipient = await this.codeLookupService.resolveLinkCode(userId, code, 'student');
    if (recipient.id === userId) {
      throw new ApiError(409, 'ownCode', 'code must belong to another student');
    }
    await this.rateLimiter.consume(FRIEND_REQUESTS_PER_USER, userId);
    const { id, status, updatedAt } = await this.database.transaction((transaction) =>
      this.storeRequest(transaction, userId, recipient.id),
    );
    const state = status === 'accepted' ? 'accepted' : 'sent';
    return { id, displayName: recipient.displayName, state, updatedAt: updatedAt.toISOString() };
  }

  /** Repeating the same answer succeeds, so a retry is harmless. */
  async answerRequest(
    userId: string,
    friendshipId: string,
    status: 'accepted' | 'declined',
  ): Promise<void> {
    await this.database.transaction(async (transaction) => {
      const request = await this.repository.lockReceived(transaction, userId, friendshipId);
      if (request?.status === status) {
        return;
      }
      if (request?.status !== 'pending') {
        throw new NotFoundError('friend request', friendshipId);
      }
      if (status === 'accepted') {
        await this.acceptRequest(transaction, request);
      } else {
        const changes = { status, updatedAt: this.clock.now() };
        await this.repository.updateFriendship(transaction, friendshipId, changes);
      }
    });
  }

  /** Removes a friend or withdraws a request. */
  async removeFriendship(userId: string, friendshipId: string): Promise<void> {
    await this.repository.deleteFriendship(userId, friendshipId);
  }

  private async storeRequest(
    transaction: Transaction,
    senderId: string,
    recipientId: string,
  ): Promise<FriendshipRow> {
    const existing = await this.repository.lockByPair(transaction, [senderId, recipientId]);
    if (existing?.status === 'declined' && existing.senderId === senderId) {
      throw new ApiError(409, 'friendRequestDeclined', 'The owner of code declined a request');
    }
    if (existing?.status === 'pending' && existing.recipientId === senderId) {
      return this.acceptRequest(transaction, existing);
    }
    if (existing && existing.status !== 'declined') {
      return existing;
    }

    const updatedAt = this.clock.now();
    const request = { senderId, recipientId, status: 'pending', updatedAt } as const;
    const row = existing
      ? await this.repository.updateFriendship(transaction, existing.id, request)
      : await this.repository.insertFriendship(transaction, request);
    if (!row) {
      // A concurrent transaction inserted the pair, and the next lookup sees its row.
      return this.storeRequest(transaction, senderId, recipientId);
    }
    await this.assertWithinFriendLimit(transaction, senderId);
    await this.notificationsService.notifyUsers(transaction, [
      { userId: recipientId, actorId: senderId, event: { kind: 'friendRequested' } },
    ]);
    return row;
  }

  private async acceptRequest(
    transaction: Transaction,
    { id, senderId, recipientId }: FriendshipRow,
  ): Promise<FriendshipRow> {
    const changes = { status: 'accepted', updatedAt: this.clock.now() } as const;
    const row = await this.repository.updateFriendship(transaction, id, changes);
    await this.assertWithinFriendLimit(transaction, recipientId);
    await this.notificationsService.notifyUsers(transaction, [
      { userId: senderId, actorId: recipientId, event: { kind: 'friendAccepted' } },
    ]);
    return row;
  }

  private async assertWithinFriendLimit(transaction: Transaction, userId: string): Promise<void> {
    const { accepted, sent } = await this.repository.countByState(transaction, userId);
    if (accepted + sent > MAX_FRIEND_COUNT) {
      const detail = `Friends and sent requests are limited to ${MAX_FRIEND_COUNT}`;
      throw new ApiError(409, 'tooManyFriends', detail);
    }
  }
}
