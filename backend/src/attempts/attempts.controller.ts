import { Body, Controller, Get, Post, Put, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';

import { type AuthUser, CurrentUser, Roles } from '../common/http/access.js';
import { sendGzipJson } from '../common/http/gzip-json.js';
import { IdParam, Returns } from '../common/http/route-decorators.js';
import {
  batchBodySchema,
  type BatchEnvelope,
  type SaveReceipt,
  saveReceiptSchema,
  type SubmissionEnvelope,
  submissionBodySchema,
} from './answers.schemas.js';
import { AnswersService } from './answers.service.js';
import {
  type Attempt,
  attemptSchema,
  type AttemptStart,
  attemptStartSchema,
  type SubmittedAttempt,
  submittedAttemptSchema,
} from './attempts.schemas.js';
import { AttemptsService } from './attempts.service.js';
import { paperSchema, solutionsSchema } from './papers.schemas.js';
import { PapersService } from './papers.service.js';
import { SubmissionsService } from './submissions.service.js';

@Controller('attempts')
@Roles('student', 'editor')
export class AttemptsController {
  constructor(
    private readonly attemptsService: AttemptsService,
    private readonly answersService: AnswersService,
    private readonly submissionsService: SubmissionsService,
    private readonly papersService: PapersService,
  ) {}

  @Post()
  @Returns(attemptSchema)
  startAttempt(
    @CurrentUser() user: AuthUser,
    @Body({ schema: attemptStartSchema }) { testId }: AttemptStart,
  ): Promise<Attempt> {
    return this.attemptsService.startAttempt(user, testId);
  }

  @Get(':id')
  @Returns(attemptSchema)
  getAttempt(@CurrentUser() user: AuthUser, @IdParam() id: string): Promise<Attempt> {
    return this.attemptsService.getAttempt(user.id, id);
  }

  @Get(':id/paper')
  @ApiOkResponse({ standardSchema: paperSchema })
  async getPaper(
    @CurrentUser() user: AuthUser,
    @IdParam() id: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    await sendGzipJson(reply, await this.papersService.getPaper(user.id, id));
  }

  @Put(':id/answers')
  @Returns(saveReceiptSchema)
  saveAnswers(
    @CurrentUser() user: AuthUser,
    @IdParam() id: string,
    @Body({ schema: batchBodySchema }) batch: BatchEnvelope,
  ): Promise<SaveReceipt> {
    return this.answersService.saveAnswers(user.id, id, batch);
  }

  @Post(':id/submit')
  @Returns(submittedAttemptSchema)
  submitAttempt(
    @CurrentUser() user: AuthUser,
    @IdParam() id: string,
    @Body({ schema: submissionBodySchema }) submission: SubmissionEnvelope,
  ): Promise<SubmittedAttempt> {
    return this.submissionsService.submitAttempt(user.id, id, submission);
  }

  @Post(':id/discard')
  @Returns(attemptSchema)
  discardAttempt(@CurrentUser() user: AuthUser, @IdParam() id: string): Promise<Attempt> {
    return this.attemptsService.discardAttempt(user.id, id);
  }

  @Get(':id/solutions')
  @ApiOkResponse({ standardSchema: solutionsSchema })
  async getSolutions(
    @CurrentUser() user: AuthUser,
    @IdParam() id: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    await sendGzipJson(reply, await this.papersService.getSolutions(user.id, id));
  }
}
