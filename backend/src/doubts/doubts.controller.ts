import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';

import { type AuthUser, CurrentUser, Roles } from '../common/http/access.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/http/route-decorators.js';
import { type Page, type PageQuery, pageQuerySchema } from '../common/pagination.js';
import {
  type Acceptance,
  acceptanceSchema,
  type LinkedQuestion,
  linkedQuestionSchema,
  type ReplyInput,
  replyInputSchema,
  type ReplyPage,
  replyPageSchema,
  type Thread,
  type ThreadInput,
  threadInputSchema,
  threadPageSchema,
  type ThreadQuery,
  threadQuerySchema,
  threadSchema,
  type ThreadSummary,
} from './doubts.schemas.js';
import { type ReportInput, reportInputSchema } from './moderation.schemas.js';
import { ModerationService } from './moderation.service.js';
import { PostingService } from './posting.service.js';
import { ThreadsService } from './threads.service.js';

@Controller('doubts')
@Roles('student', 'mentor', 'editor')
export class DoubtsController {
  constructor(
    private readonly threadsService: ThreadsService,
    private readonly postingService: PostingService,
    private readonly moderationService: ModerationService,
  ) {}

  @Get()
  @Returns(threadPageSchema)
  listThreads(
    @CurrentUser() user: AuthUser,
    @Query({ schema: threadQuerySchema }) query: ThreadQuery,
  ): Promise<Page<ThreadSummary>> {
    return this.threadsService.listThreads(user, query);
  }

  @Post()
  @ReturnsNoContent()
  createThread(
    @CurrentUser() user: AuthUser,
    @Body({ schema: threadInputSchema }) input: ThreadInput,
  ): Promise<void> {
    return this.postingService.createThread(user, input);
  }

  @Get(':id')
  @Returns(threadSchema)
  getThread(@CurrentUser() user: AuthUser, @IdParam() id: string): Promise<Thread> {
    return this.threadsService.getThread(user, id);
  }

  @Get(':id/replies')
  @Returns(replyPageSchema)
  listReplies(
    @CurrentUser() user: AuthUser,
    @IdParam() threadId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<ReplyPage> {
    return this.threadsService.listReplies(user, threadId, query);
  }

  @Post(':id/replies')
  @ReturnsNoContent()
  createReply(
    @CurrentUser() user: AuthUser,
    @IdParam() threadId: string,
    @Body({ schema: replyInputSchema }) input: ReplyInput,
  ): Promise<void> {
    return this.postingService.createReply(user, threadId, input);
  }

  @Put(':id/accepted-reply')
  @ReturnsNoContent()
  acceptReply(
    @CurrentUser() user: AuthUser,
    @IdParam() threadId: string,
    @Body({ schema: acceptanceSchema }) acceptance: Acceptance,
  ): Promise<void> {
    return this.moderationService.acceptReply(user, threadId, acceptance.replyId);
  }

  @Get('questions/:id')
  @Returns(linkedQuestionSchema)
  getLinkedQuestion(
    @CurrentUser() user: AuthUser,
    @IdParam() questionId: string,
  ): Promise<LinkedQuestion> {
    return this.threadsService.getLinkedQuestion(user, questionId);
  }

  @Delete('posts/:id')
  @ReturnsNoContent()
  deletePost(@CurrentUser() user: AuthUser, @IdParam() postId: string): Promise<void> {
    return this.moderationService.deletePost(user, postId);
  }

  @Post('posts/:id/reports')
  @ReturnsNoContent()
  reportPost(
    @CurrentUser() user: AuthUser,
    @IdParam() postId: string,
    @Body({ schema: reportInputSchema }) input: ReportInput,
  ): Promise<void> {
    return this.moderationService.reportPost(user, postId, input.reason);
  }
}
