import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { Database, type Executor } from '../common/database/database.js';
import { HOUR_MS } from '../common/durations.js';
import { ApiError, InvalidFieldError, NotFoundError } from '../common/errors/api-error.js';
import { type RateLimit, RateLimiter } from '../common/rate-limits/rate-limiter.js';
import { hashToken } from '../common/tokens.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { toExcerpt, toPlainText } from '../rich-text/rich-document.js';
import { RichTextService } from '../rich-text/rich-text.service.js';
import { UploadsService } from '../uploads/uploads.service.js';
import { BlocksRepository } from './blocks.repository.js';
import type { ReplyInput, ThreadInput } from './doubts.schemas.js';
import type { NewPostRow } from './doubts.tables.js';
import { LinkedQuestionsRepository } from './linked-questions.repository.js';
import { type LockedPost, PostAccessService } from './post-access.service.js';
import type { Viewer } from './post-selection.js';
import { PostsRepository } from './posts.repository.js';
import { ThreadsRepository } from './threads.repository.js';

const POSTS_PER_USER: RateLimit = { name: 'postsPerUser', maxCount: 30, windowMs: HOUR_MS };
const EXCERPT_LENGTH = 140;

/** Creates threads and replies. A repeated request changes nothing. */
@Injectable()
export class PostingService {
  constructor(
    private readonly database: Database,
    private readonly threadsRepository: ThreadsRepository,
    private readonly postsRepository: PostsRepository,
    private readonly blocksRepository: BlocksRepository,
    private readonly linkedQuestionsRepository: LinkedQuestionsRepository,
    private readonly postAccessService: PostAccessService,
    private readonly richTextService: RichTextService,
    private readonly uploadsService: UploadsService,
    private readonly notificationsService: NotificationsService,
    private readonly rateLimiter: RateLimiter,
    private readonly clock: Clock,
  ) {}

  async createThread(author: Viewer, input: ThreadInput): Promise<void> {
    const { id, subject, title, imageId, questionId } = input;
    const post = await this.buildNewPost(author, id, input);
    if (!post) return;
    if (
      questionId &&
      !(await this.linkedQuestionsRepository.findReadableQuestion(author, questionId))
    ) {
      throw new InvalidFieldError(
        'questionId',
        'unknownQuestion',
        'must be a question of a test that the author has submitted',
      );
    }
    const searchText = `${title} ${toPlainText(post.bodyDocument)}`.toLowerCase();

    await this.database.transaction(async (transaction) => {
      await this.threadsRepository.insertThread(transaction, {
        id,
        subject,
        title,
        searchText,
        questionId,
      });
      if (!(await this.insertPost(transaction, post)) || !imageId) return;
      await this.uploadsService.attachImage(transaction, imageId, author.id);
      await this.threadsRepository.updateThread(transaction, id, { imageId });
    });
  }

  async createReply(author: Viewer, threadId: string, input: ReplyInput): Promise<void> {
    const reply = await this.buildNewPost(author, threadId, input);
    if (!reply) return;

    await this.postAccessService.changePost(author, threadId, async (lockedPost) => {
      const { transaction, thread, post: openingPost } = lockedPost;
      await this.assertMayReply(author, lockedPost);
      const isInserted = await this.insertPost(transaction, reply);
      if (!isInserted || openingPost.authorId === null || openingPost.isOwn) return;
      const event = { kind: 'doubtReplied', threadId, threadTitle: thread.title } as const;
      await this.notificationsService.notifyUsers(transaction, [
        { userId: openingPost.authorId, actorId: author.id, event },
      ]);
    });
  }

  private async assertMayReply(
    author: Viewer,
    { transaction, post, isOpeningPost }: LockedPost,
  ): Promise<void> {
    if (!isOpeningPost) throw new NotFoundError('Thread', post.id);
    if (author.role === 'editor') return;
    if (post.isHidden) {
      throw new ApiError(409, 'threadHidden', `Thread ${post.id} is hidden until its review`);
    }
    if (
      post.authorId &&
      (await this.blocksRepository.hasBlocked(transaction, post.authorId, author.id))
    ) {
      throw new ApiError(403, 'replyRefused', `Thread ${post.id} accepts no reply from this user`);
    }
  }

  /** Returns the row to insert, or undefined when an equal request has been stored. */
  private async buildNewPost(
    author: Viewer,
    threadId: string,
    input: ReplyInput,
  ): Promise<NewPostRow | undefined> {
    const { id, body } = input;
    const requestHash = hashToken(JSON.stringify([author.id, threadId, input]));
    if (await this.isRequestStored(this.database, { id, requestHash })) return undefined;
    if (author.role !== 'editor') await this.rateLimiter.consume(POSTS_PER_USER, author.id);
    const bodyDocument = await this.richTextService.typesetLeniently(body);
    const excerpt = toExcerpt(bodyDocument, EXCERPT_LENGTH);
    return {
      id,
      threadId,
      authorId: author.id,
      requestHash,
      body,
      bodyDocument,
      excerpt,
      createdAt: this.clock.now(),
    };
  }

  /** Returns false when an equal, concurrent request has stored the post first. */
  private async insertPost(executor: Executor, post: NewPostRow): Promise<boolean> {
    if (await this.postsRepository.insertPost(executor, post)) return true;
    return !(await this.isRequestStored(executor, post));
  }

  /** Throws 409 when a different request has taken `id`. */
  private async isRequestStored(
    executor: Executor,
    { id, requestHash }: Pick<NewPostRow, 'id' | 'requestHash'>,
  ): Promise<boolean> {
    const storedHash = await this.postsRepository.findRequestHash(executor, id);
    if (storedHash !== undefined && storedHash !== requestHash) {
      throw new ApiError(409, 'postIdTaken', `id ${id} belongs to a post with other content`);
    }
    return storedHash !== undefined;
  }
}
