import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';

import { type AuthUser, CurrentUser, Roles } from '../common/http/access.js';
import { IdParam, Returns } from '../common/http/route-decorators.js';
import { NotebookService } from './notebook.service.js';
import { ReviewsService } from './reviews.service.js';
import {
  type Annotation,
  type AnnotationChange,
  annotationChangeSchema,
  type AnnotationList,
  annotationListSchema,
  annotationSchema,
  type CardPage,
  cardPageSchema,
  type CardQuery,
  cardQuerySchema,
  type CardScope,
  cardScopeSchema,
  type CardSolution,
  cardSolutionSchema,
  type NotebookTopics,
  notebookTopicsSchema,
  type ReviewInput,
  reviewInputSchema,
  type ReviewQueue,
  reviewQueueSchema,
  type RevisionSummary,
  revisionSummarySchema,
} from './revision.schemas.js';

@Controller('revision')
@Roles('student')
export class RevisionController {
  constructor(
    private readonly notebookService: NotebookService,
    private readonly reviewsService: ReviewsService,
  ) {}

  @Get('summary')
  @Returns(revisionSummarySchema)
  getSummary(
    @CurrentUser() user: AuthUser,
    @Query({ schema: cardScopeSchema }) scope: CardScope,
  ): Promise<RevisionSummary> {
    return this.notebookService.getSummary(user.id, scope);
  }

  @Get('topics')
  @Returns(notebookTopicsSchema)
  listTopics(@CurrentUser() user: AuthUser): Promise<NotebookTopics> {
    return this.notebookService.listTopics(user.id);
  }

  @Get('queue')
  @Returns(reviewQueueSchema)
  getQueue(
    @CurrentUser() user: AuthUser,
    @Query({ schema: cardScopeSchema }) scope: CardScope,
  ): Promise<ReviewQueue> {
    return this.reviewsService.getQueue(user.id, scope);
  }

  @Get('cards')
  @Returns(cardPageSchema)
  listCards(
    @CurrentUser() user: AuthUser,
    @Query({ schema: cardQuerySchema }) query: CardQuery,
  ): Promise<CardPage> {
    return this.notebookService.listCards(user.id, query);
  }

  @Get('cards/:questionId')
  @Returns(cardSolutionSchema)
  getSolution(
    @CurrentUser() user: AuthUser,
    @IdParam('questionId') questionId: string,
  ): Promise<CardSolution> {
    return this.notebookService.getSolution(user.id, questionId);
  }

  @Patch('cards/:questionId')
  @Returns(annotationSchema)
  updateAnnotation(
    @CurrentUser() user: AuthUser,
    @IdParam('questionId') questionId: string,
    @Body({ schema: annotationChangeSchema }) change: AnnotationChange,
  ): Promise<Annotation> {
    return this.notebookService.updateAnnotation(user.id, questionId, change);
  }

  @Post('cards/:questionId/reviews')
  @Returns(cardSolutionSchema)
  reviewCard(
    @CurrentUser() user: AuthUser,
    @IdParam('questionId') questionId: string,
    @Body({ schema: reviewInputSchema }) input: ReviewInput,
  ): Promise<CardSolution> {
    return this.reviewsService.reviewCard(user.id, questionId, input);
  }

  @Get('attempts/:attemptId/annotations')
  @Returns(annotationListSchema)
  listAnnotations(
    @CurrentUser() user: AuthUser,
    @IdParam('attemptId') attemptId: string,
  ): Promise<AnnotationList> {
    return this.notebookService.listAnnotations(user.id, attemptId);
  }
}
