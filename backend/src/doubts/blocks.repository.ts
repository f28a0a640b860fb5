import { Injectable } from '@nestjs/common';
import { and, eq, gt } from 'drizzle-orm';

import { Database, type Executor } from '../common/database/database.js';
import { users } from '../users/users.tables.js';
import { doubtBlocks } from './doubts.tables.js';
import type { Block } from './moderation.schemas.js';
import type { WithOrdinal } from './post-selection.js';

@Injectable()
export class BlocksRepository {
  constructor(private readonly database: Database) {}

  async insertBlock(executor: Executor, blockerId: string, blockedId: string): Promise<void> {
    await executor.insert(doubtBlocks).values({ blockerId, blockedId }).onConflictDoNothing();
  }

  async hasBlocked(executor: Executor, blockerId: string, blockedId: string): Promise<boolean> {
    const isPair = and(eq(doubtBlocks.blockerId, blockerId), eq(doubtBlocks.blockedId, blockedId));
    return (await executor.$count(doubtBlocks, isPair)) > 0;
  }

  listBlocks(
    blockerId: string,
    limit: number,
    afterOrdinal: number = 0,
  ): Promise<WithOrdinal<Block>[]> {
    const { id, ordinal } = doubtBlocks;
    return this.database
      .select({ id, ordinal, displayName: users.displayName })
      .from(doubtBlocks)
      .innerJoin(users, eq(users.id, doubtBlocks.blockedId))
      .where(and(eq(doubtBlocks.blockerId, blockerId), gt(ordinal, afterOrdinal)))
      .orderBy(ordinal)
      .limit(limit);
  }

  async deleteBlock(blockerId: string, id: string): Promise<void> {
    await this.database
      .delete(doubtBlocks)
      .where(and(eq(doubtBlocks.id, id), eq(doubtBlocks.blockerId, blockerId)));
  }
}
