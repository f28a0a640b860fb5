import { Injectable } from '@nestjs/common';

import { ApiError } from '../common/errors/api-error.js';
import { decodeCursor, type Page, type PageQuery, toPage } from '../common/pagination.js';
import { BlocksRepository } from './blocks.repository.js';
import { ordinalSchema } from './doubts.schemas.js';
import type { Block } from './moderation.schemas.js';
import { PostAccessService } from './post-access.service.js';
import type { Viewer } from './post-selection.js';

/** A block is made through a post and removed by its own id, so no response holds a user id. */
@Injectable()
export class BlocksService {
  constructor(
    private readonly repository: BlocksRepository,
    private readonly postAccessService: PostAccessService,
  ) {}

  blockAuthor(user: Viewer, postId: string): Promise<void> {
    return this.postAccessService.changePost(user, postId, async ({ transaction, post }) => {
      if (post.authorId === null || post.isOwn || post.isByEditor) {
        throw new ApiError(
          403,
          'forbidden',
          `The author of post ${postId} must be another student or mentor`,
        );
      }
      await this.repository.insertBlock(transaction, user.id, post.authorId);
    });
  }

  async listBlocks(userId: string, { cursor, limit }: PageQuery): Promise<Page<Block>> {
    const rows = await this.repository.listBlocks(
      userId,
      limit + 1,
      decodeCursor(cursor, ordinalSchema),
    );
    return toPage(rows, limit, (row) => row.ordinal);
  }

  removeBlock(userId: string, blockId: string): Promise<void> {
    return this.repository.deleteBlock(userId, blockId);
  }
}
