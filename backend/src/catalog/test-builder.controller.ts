import { Body, Controller, Get, Post } from '@nestjs/common';

import { Roles } from '../common/http/access.js';
import { Returns } from '../common/http/route-decorators.js';
import { type QuestionPreview, questionPreviewSchema } from '../questions/questions.schemas.js';
import { QuestionsService } from '../questions/questions.service.js';
import {
  type FillRequest,
  fillRequestSchema,
  type FillResult,
  fillResultSchema,
  type ImportSplitRequest,
  importSplitRequestSchema,
  type PatternList,
  patternListSchema,
  type Selection,
  type SelectionReview,
  selectionReviewSchema,
  selectionSchema,
  type SplitResult,
  splitResultSchema,
} from './test-builder.schemas.js';
import { TestBuilderService } from './test-builder.service.js';

@Controller('editor/test-builder')
@Roles('editor')
export class TestBuilderController {
  constructor(
    private readonly builderService: TestBuilderService,
    private readonly questionsService: QuestionsService,
  ) {}

  @Get('patterns')
  @Returns(patternListSchema)
  listPatterns(): PatternList {
    return this.builderService.listPatterns();
  }

  @Post('fill')
  @Returns(fillResultSchema)
  fillSections(@Body({ schema: fillRequestSchema }) request: FillRequest): Promise<FillResult> {
    return this.builderService.fillSections(request);
  }

  @Post('split-import')
  @Returns(splitResultSchema)
  splitImport(
    @Body({ schema: importSplitRequestSchema }) request: ImportSplitRequest,
  ): Promise<SplitResult> {
    return this.builderService.splitImport(request);
  }

  @Post('review')
  @Returns(selectionReviewSchema)
  reviewSelection(
    @Body({ schema: selectionSchema }) selection: Selection,
  ): Promise<SelectionReview> {
    return this.builderService.reviewSelection(selection);
  }

  @Post('preview')
  @Returns(questionPreviewSchema)
  previewSelection(
    @Body({ schema: selectionSchema }) selection: Selection,
  ): Promise<QuestionPreview> {
    return this.questionsService.previewQuestions(selection.questionIds);
  }
}
