import { Injectable } from '@nestjs/common';

import { Database } from '../common/database/database.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { decodeCursor, type Page, type PageQuery, toPage } from '../common/pagination.js';
import { RichTextService } from '../rich-text/rich-text.service.js';
import { toUploadedImage } from '../uploads/uploads.service.js';
import {
  type LinkedQuestion,
  ordinalSchema,
  type ReplyPage,
  type Thread,
  type ThreadQuery,
  type ThreadSummary,
} from './doubts.schemas.js';
import { LinkedQuestionsRepository } from './linked-questions.repository.js';
import type { Viewer } from './post-selection.js';
import { PostsRepository } from './posts.repository.js';
import { ThreadsRepository, type VisibleThread } from './threads.repository.js';

/** Reads threads, replies and linked questions as one viewer may see them. */
@Injectable()
export class ThreadsService {
  constructor(
    private readonly database: Database,
    private readonly threadsRepository: ThreadsRepository,
    private readonly postsRepository: PostsRepository,
    private readonly linkedQuestionsRepository: LinkedQuestionsRepository,
    private readonly richTextService: RichTextService,
  ) {}

  async listThreads(viewer: Viewer, query: ThreadQuery): Promise<Page<ThreadSummary>> {
    // A running attempt knows its question ids, which must not lead to the threads that solve them.
    if (query.questionId !== undefined) await this.getLinkedQuestion(viewer, query.questionId);
    const rows = await this.threadsRepository.listThreads(
      viewer,
      query,
      decodeCursor(query.cursor, ordinalSchema),
    );
    return toPage(rows, query.limit, (row) => row.ordinal);
  }

  async getThread(viewer: Viewer, id: string): Promise<Thread> {
    const { thread, image } = await this.getVisibleThread(viewer, id);
    const { questionId, acceptedReplyId } = thread;
    const [openingPost, acceptedReply, linkedQuestion] = await Promise.all([
      this.postsRepository.findPost(this.database, viewer, id),
      acceptedReplyId
        ? this.postsRepository.findPost(this.database, viewer, acceptedReplyId)
        : undefined,
      questionId ? this.findLinkedQuestion(viewer, questionId) : undefined,
    ]);
    if (!openingPost) throw new NotFoundError('Thread', id);
    return {
      id,
      subject: thread.subject,
      title: thread.title,
      replyCount: thread.replyCount,
      openingPost,
      image: image && toUploadedImage(image),
      hasLinkedQuestion: questionId !== null,
      linkedQuestion: linkedQuestion ?? null,
      acceptedReply: acceptedReply ?? null,
      glyphs: await this.richTextService.getGlyphTable([
        openingPost.body,
        acceptedReply?.body ?? null,
      ]),
    };
  }

  async listReplies(viewer: Viewer, threadId: string, query: PageQuery): Promise<ReplyPage> {
    await this.getVisibleThread(viewer, threadId);
    const afterOrdinal = decodeCursor(query.cursor, ordinalSchema);
    const rows = await this.postsRepository.listReplies(
      viewer,
      threadId,
      query.limit + 1,
      afterOrdinal,
    );
    const page = toPage(rows, query.limit, (row) => row.ordinal);
    const glyphs = await this.richTextService.getGlyphTable(page.items.map(({ body }) => body));
    return { ...page, glyphs };
  }

  async getLinkedQuestion(viewer: Viewer, questionId: string): Promise<LinkedQuestion> {
    const question = await this.findLinkedQuestion(viewer, questionId);
    if (!question) throw new NotFoundError('Question', questionId);
    return question;
  }

  private async findLinkedQuestion(
    viewer: Viewer,
    questionId: string,
  ): Promise<LinkedQuestion | undefined> {
    const question = await this.linkedQuestionsRepository.findReadableQuestion(viewer, questionId);
    if (!question) return undefined;
    const glyphs = await this.richTextService.getGlyphTable([question.text, ...question.options]);
    return { ...question, glyphs };
  }

  private async getVisibleThread(viewer: Viewer, id: string): Promise<VisibleThread> {
    const visibleThread = await this.threadsRepository.findThread(this.database, viewer, id);
    if (!visibleThread) throw new NotFoundError('Thread', id);
    return visibleThread;
  }
}
