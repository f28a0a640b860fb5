import { Body, Controller, Delete, Get, HttpStatus, Post, Put, Query } from '@nestjs/common';

import { Roles } from '../common/http/access.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/http/route-decorators.js';
import type { Page } from '../common/pagination.js';
import {
  type BulkAction,
  type BulkActionResult,
  bulkActionResultSchema,
  bulkActionSchema,
  type QuestionCount,
  questionCountSchema,
  type QuestionFilter,
  questionFilterQuerySchema,
  questionPageSchema,
  type QuestionQuery,
  questionQuerySchema,
} from './question-bank.schemas.js';
import { QuestionBankService } from './question-bank.service.js';
import {
  type NewQuestion,
  newQuestionSchema,
  type Question,
  type QuestionDetail,
  questionDetailSchema,
  type QuestionUpdate,
  questionUpdateSchema,
} from './questions.schemas.js';
import { QuestionsService } from './questions.service.js';

@Controller('editor/questions')
@Roles('editor')
export class QuestionsController {
  constructor(
    private readonly questionsService: QuestionsService,
    private readonly bankService: QuestionBankService,
  ) {}

  @Get()
  @Returns(questionPageSchema)
  listQuestions(
    @Query({ schema: questionQuerySchema }) query: QuestionQuery,
  ): Promise<Page<Question>> {
    return this.bankService.listQuestions(query);
  }

  @Get('count')
  @Returns(questionCountSchema)
  countQuestions(
    @Query({ schema: questionFilterQuerySchema }) filter: QuestionFilter,
  ): Promise<QuestionCount> {
    return this.bankService.countQuestions(filter);
  }

  @Post('bulk')
  @Returns(bulkActionResultSchema)
  applyBulkAction(
    @Body({ schema: bulkActionSchema }) bulkAction: BulkAction,
  ): Promise<BulkActionResult> {
    return this.bankService.applyBulkAction(bulkAction);
  }

  @Post()
  @Returns(questionDetailSchema, HttpStatus.CREATED)
  createQuestion(@Body({ schema: newQuestionSchema }) input: NewQuestion): Promise<QuestionDetail> {
    return this.questionsService.createQuestion(input);
  }

  @Get(':id')
  @Returns(questionDetailSchema)
  getQuestion(@IdParam() id: string): Promise<QuestionDetail> {
    return this.questionsService.getQuestion(id);
  }

  @Put(':id')
  @Returns(questionDetailSchema)
  updateQuestion(
    @IdParam() id: string,
    @Body({ schema: questionUpdateSchema }) update: QuestionUpdate,
  ): Promise<QuestionDetail> {
    return this.questionsService.updateQuestion(id, update);
  }

  @Delete(':id')
  @ReturnsNoContent()
  deleteQuestion(@IdParam() id: string): Promise<void> {
    return this.questionsService.deleteQuestion(id);
  }
}
