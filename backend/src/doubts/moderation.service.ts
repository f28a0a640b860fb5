import { Injectable } from '@nestjs/common';

import { HOUR_MS } from '../common/durations.js';
import { ApiError, InvalidFieldError, NotFoundError } from '../common/errors/api-error.js';
import { decodeCursor, type Page, type PageQuery, toPage } from '../common/pagination.js';
import { type RateLimit, RateLimiter } from '../common/rate-limits/rate-limiter.js';
import { UploadsService } from '../uploads/uploads.service.js';
import { ordinalSchema } from './doubts.schemas.js';
import { ModerationRepository } from './moderation.repository.js';
import type { QueueCounts, ReportedPost, ReportReason } from './moderation.schemas.js';
import { PostAccessService } from './post-access.service.js';
import type { Viewer } from './post-selection.js';
import { PostsRepository, type VisiblePost } from './posts.repository.js';
import { ThreadsRepository } from './threads.repository.js';

const REPORTS_PER_USER: RateLimit = {
  name: 'doubtReportsPerUser',
  maxCount: 30,
  windowMs: HOUR_MS,
};
const HIDING_REPORT_COUNT = 3;

/** Changes the state of existing posts: accept, report, restore and delete. */
@Injectable()
export class ModerationService {
  constructor(
    private readonly repository: ModerationRepository,
    private readonly threadsRepository: ThreadsRepository,
    private readonly postsRepository: PostsRepository,
    private readonly postAccessService: PostAccessService,
    private readonly uploadsService: UploadsService,
    private readonly rateLimiter: RateLimiter,
  ) {}

  /** A null `replyId` withdraws the acceptance. */
  acceptReply(user: Viewer, threadId: string, replyId: string | null): Promise<void> {
    return this.postAccessService.changePost(
      user,
      threadId,
      async ({ transaction, post, isOpeningPost }) => {
        if (!isOpeningPost) throw new NotFoundError('Thread', threadId);
        assertAuthorOrEditor(user, post);
        if (replyId !== null) {
          const reply = await this.postsRepository.findPost(transaction, user, replyId);
          if (reply?.threadId !== threadId || replyId === threadId || reply.isHidden) {
            throw new InvalidFieldError(
              'replyId',
              'unknownReply',
              'must be a visible reply of this thread',
            );
          }
        }
        await this.threadsRepository.updateThread(transaction, threadId, {
          acceptedReplyId: replyId,
        });
      },
    );
  }

  async reportPost(user: Viewer, postId: string, reason: ReportReason): Promise<void> {
    await this.rateLimiter.consume(REPORTS_PER_USER, user.id);
    await this.postAccessService.changePost(
      user,
      postId,
      async ({ transaction, post, thread, isOpeningPost }) => {
        if (post.isOwn)
          throw new ApiError(403, 'forbidden', `Post ${postId} cannot be reported by its author`);
        const isNew = await this.repository.insertReport(transaction, {
          postId,
          reporterId: user.id,
          reason,
        });
        if (!isNew || post.isHidden) return;

        const isHidden =
          (await this.repository.countOpenReports(transaction, postId)) >= HIDING_REPORT_COUNT;
        await this.postsRepository.updatePost(transaction, postId, {
          isHidden,
          isAwaitingReview: true,
        });
        if (isHidden && isOpeningPost && thread.imageId) {
          await this.uploadsService.revokeImageUrl(transaction, thread.imageId);
        }
      },
    );
  }

  restorePost(editor: Viewer, postId: string): Promise<void> {
    return this.postAccessService.changePost(editor, postId, async ({ transaction }) => {
      await this.repository.markReportsReviewed(transaction, postId);
      await this.postsRepository.updatePost(transaction, postId, {
        isHidden: false,
        isAwaitingReview: false,
      });
    });
  }

  /** Deleting an opening post deletes its thread, replies and image. */
  deletePost(user: Viewer, postId: string): Promise<void> {
    return this.postAccessService.changePost(
      user,
      postId,
      async ({ transaction, post, thread, isOpeningPost }) => {
        assertAuthorOrEditor(user, post);
        if (!isOpeningPost) return this.postsRepository.deletePost(transaction, postId);
        await this.threadsRepository.deleteThread(transaction, thread.id);
        if (thread.imageId)
          await this.uploadsService.deleteAttachedImage(transaction, thread.imageId);
      },
    );
  }

  async listReportedPosts(
    editor: Viewer,
    { cursor, limit }: PageQuery,
  ): Promise<Page<ReportedPost>> {
    const rows = await this.repository.listReportedPosts(
      editor,
      limit + 1,
      decodeCursor(cursor, ordinalSchema),
    );
    return toPage(rows, limit, (row) => row.ordinal);
  }

  async getQueueCounts(): Promise<QueueCounts> {
    const [reportedCount, unansweredCount] = await Promise.all([
      this.repository.countReportedPosts(),
      this.threadsRepository.countUnanswered(),
    ]);
    return { reportedCount, unansweredCount };
  }
}

function assertAuthorOrEditor(user: Viewer, post: VisiblePost): void {
  if (!post.isOwn && user.role !== 'editor') {
    throw new ApiError(
      403,
      'forbidden',
      `Post ${post.id} can be changed only by its author or an editor`,
    );
  }
}
