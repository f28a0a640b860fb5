import { Controller, Get, Post, Query } from '@nestjs/common';

import { type AuthUser, CurrentUser, Roles } from '../common/http/access.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/http/route-decorators.js';
import { type Page, type PageQuery, pageQuerySchema } from '../common/pagination.js';
import {
  type QueueCounts,
  queueCountsSchema,
  type ReportedPost,
  reportedPostPageSchema,
} from './moderation.schemas.js';
import { ModerationService } from './moderation.service.js';

@Controller('editor/doubts')
@Roles('editor')
export class ModerationController {
  constructor(private readonly service: ModerationService) {}

  @Get('counts')
  @Returns(queueCountsSchema)
  getQueueCounts(): Promise<QueueCounts> {
    return this.service.getQueueCounts();
  }

  @Get('reported')
  @Returns(reportedPostPageSchema)
  listReportedPosts(
    @CurrentUser() user: AuthUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ReportedPost>> {
    return this.service.listReportedPosts(user, query);
  }

  @Post('posts/:id/restore')
  @ReturnsNoContent()
  restorePost(@CurrentUser() user: AuthUser, @IdParam() postId: string): Promise<void> {
    return this.service.restorePost(user, postId);
  }
}
