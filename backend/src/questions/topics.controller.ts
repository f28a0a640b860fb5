import { Body, Controller, Delete, Get, HttpStatus, Post, Put, Query } from '@nestjs/common';

import { Roles } from '../common/http/access.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/http/route-decorators.js';
import type { Page } from '../common/pagination.js';
import {
  chapterPageSchema,
  type ChapterSummary,
  type Topic,
  type TopicInput,
  topicInputSchema,
  type TopicMerge,
  topicMergeSchema,
  topicPageSchema,
  type TopicQuery,
  topicQuerySchema,
  topicSchema,
  type TopicSummary,
} from './topics.schemas.js';
import { TopicsService } from './topics.service.js';

@Controller('editor')
@Roles('editor')
export class TopicsController {
  constructor(private readonly topicsService: TopicsService) {}

  @Get('chapters')
  @Returns(chapterPageSchema)
  listChapters(
    @Query({ schema: topicQuerySchema }) query: TopicQuery,
  ): Promise<Page<ChapterSummary>> {
    return this.topicsService.listChapters(query);
  }

  @Get('topics')
  @Returns(topicPageSchema)
  listTopics(@Query({ schema: topicQuerySchema }) query: TopicQuery): Promise<Page<TopicSummary>> {
    return this.topicsService.listTopics(query);
  }

  @Post('topics')
  @Returns(topicSchema, HttpStatus.CREATED)
  createTopic(@Body({ schema: topicInputSchema }) input: TopicInput): Promise<Topic> {
    return this.topicsService.createTopic(input);
  }

  @Put('topics/:id')
  @Returns(topicSchema)
  updateTopic(
    @IdParam() id: string,
    @Body({ schema: topicInputSchema }) input: TopicInput,
  ): Promise<Topic> {
    return this.topicsService.updateTopic(id, input);
  }

  @Post('topics/:id/merge')
  @Returns(topicSchema)
  mergeTopic(
    @IdParam() id: string,
    @Body({ schema: topicMergeSchema }) merge: TopicMerge,
  ): Promise<Topic> {
    return this.topicsService.mergeTopic(id, merge.targetTopicId);
  }

  @Delete('topics/:id')
  @ReturnsNoContent()
  deleteTopic(@IdParam() id: string): Promise<void> {
    return this.topicsService.deleteTopic(id);
  }
}
