import { Injectable } from '@nestjs/common';
import { and, count, eq, inArray, ne, or, type SQL, sql } from 'drizzle-orm';

import { Database, type Executor, type Transaction } from '../common/database/database.js';
import { getFirstRow } from '../common/database/first-row.js';
import { users } from '../users/users.tables.js';
import { type FriendshipState, friendshipStateSchema } from './friends.schemas.js';
import { type FriendshipRow, friendships } from './friends.tables.js';

export type FriendshipSortKey = [state: FriendshipState, displayName: string, id: string];

interface ListedFriendship {
  id: string;
  displayName: string;
  state: FriendshipState;
  updatedAt: Date;
}

const { id, senderId, recipientId, status, updatedAt } = friendships;

function isVisibleTo(userId: string): SQL | undefined {
  return and(or(eq(senderId, userId), eq(recipientId, userId)), ne(status, 'declined'));
}

function selectOtherUserId(userId: string): SQL<string> {
  return sql`case when ${senderId} = ${userId} then ${recipientId} else ${senderId} end`;
}

function selectState(userId: string): SQL<FriendshipState> {
  return sql`case when ${status} = 'accepted' then 'accepted'
    when ${senderId} = ${userId} then 'sent' else 'received' end`;
}

function selectStateIndex(state: SQL | FriendshipState): SQL {
  return sql`array_position(${sql.param(friendshipStateSchema.options)}::text[], ${state})`;
}

@Injectable()
export class FriendsRepository {
  constructor(private readonly database: Database) {}

  listFriendships(
    userId: string,
    limit: number,
    after?: FriendshipSortKey,
  ): Promise<ListedFriendship[]> {
    const state = selectState(userId);
    const sortKey = sql`${selectStateIndex(state)}, ${users.displayName}, ${id}`;
    const isAfter =
      after && sql`(${sortKey}) > (${selectStateIndex(after[0])}, ${after[1]}, ${after[2]})`;
    return this.database
      .select({ id, displayName: users.displayName, state, updatedAt })
      .from(friendships)
      .innerJoin(users, eq(users.id, selectOtherUserId(userId)))
      .where(and(isVisibleTo(userId), isAfter))
      .orderBy(sortKey)
      .limit(limit);
  }

  async countByState(executor: Executor, userId: string): Promise<Record<FriendshipState, number>> {
    const countState = (state: FriendshipState): SQL<number> =>
      count(sql`case when ${selectState(userId)} = ${state} then 1 end`);
    const rows = await executor
      .select({
        received: countState('received'),
        accepted: countState('accepted'),
        sent: countState('sent'),
      })
      .from(friendships)
      .where(isVisibleTo(userId));
    return getFirstRow(rows);
  }

  async listFriendIds(userId: string): Promise<string[]> {
    const rows = await this.database
      .select({ friendId: selectOtherUserId(userId) })
      .from(friendships)
      .where(and(isVisibleTo(userId), eq(status, 'accepted')));
    return rows.map(({ friendId }) => friendId);
  }

  /** Returns undefined when the pair has a row already, in either direction. */
  async insertFriendship(
    transaction: Transaction,
    friendship: Omit<FriendshipRow, 'id'>,
  ): Promise<FriendshipRow | undefined> {
    const [row] = await transaction
      .insert(friendships)
      .values(friendship)
      .onConflictDoNothing()
      .returning();
    return row;
  }

  async lockByPair(
    transaction: Transaction,
    userIds: [string, string],
  ): Promise<FriendshipRow | undefined> {
    const [row] = await transaction
      .select()
      .from(friendships)
      .where(and(inArray(senderId, userIds), inArray(recipientId, userIds)))
      .for('update');
    return row;
  }

  async lockReceived(
    transaction: Transaction,
    userId: string,
    friendshipId: string,
  ): Promise<FriendshipRow | undefined> {
    const [row] = await transaction
      .select()
      .from(friendships)
      .where(and(eq(id, friendshipId), eq(recipientId, userId)))
      .for('update');
    return row;
  }

  async updateFriendship(
    transaction: Transaction,
    friendshipId: string,
    changes: Partial<FriendshipRow>,
  ): Promise<FriendshipRow> {
    return getFirstRow(
      await transaction.update(friendships).set(changes).where(eq(id, friendshipId)).returning(),
    );
  }

  async deleteFriendship(userId: string, friendshipId: string): Promise<void> {
    await this.database.delete(friendships).where(and(eq(id, friendshipId), isVisibleTo(userId)));
  }
}
