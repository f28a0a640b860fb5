import { Injectable } from '@nestjs/common';

import { Database, type Transaction } from '../common/database/database.js';
import { NotFoundError } from '../common/errors/api-error.js';
import type { Viewer } from './post-selection.js';
import { PostsRepository, type VisiblePost } from './posts.repository.js';
import { ThreadsRepository, type VisibleThread } from './threads.repository.js';

export interface LockedPost extends Pick<VisibleThread, 'thread'> {
  transaction: Transaction;
  post: VisiblePost;
  isOpeningPost: boolean;
}

@Injectable()
export class PostAccessService {
  constructor(
    private readonly database: Database,
    private readonly threadsRepository: ThreadsRepository,
    private readonly postsRepository: PostsRepository,
  ) {}

  /**
   * Runs `change` under the lock of the post's thread, then refreshes the thread's reply summary.
   * Throws 404 unless `viewer` may read both the post and its thread.
   */
  changePost(
    viewer: Viewer,
    postId: string,
    change: (lockedPost: LockedPost) => Promise<void>,
  ): Promise<void> {
    return this.database.transaction(async (transaction) => {
      const threadId = await this.threadsRepository.lockThreadOfPost(transaction, postId);
      const visibleThread =
        threadId && (await this.threadsRepository.findThread(transaction, viewer, threadId));
      const post = await this.postsRepository.findPost(transaction, viewer, postId);
      if (!visibleThread || !post) throw new NotFoundError('Post', postId);

      await change({
        transaction,
        post,
        thread: visibleThread.thread,
        isOpeningPost: postId === threadId,
      });
      await this.threadsRepository.refreshReplySummary(transaction, threadId);
    });
  }
}
