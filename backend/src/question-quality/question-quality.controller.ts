import { Controller, Get, Post, Query } from '@nestjs/common';

import { Roles } from '../common/http/access.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/http/route-decorators.js';
import { type Page, type PageQuery, pageQuerySchema } from '../common/pagination.js';
import {
  type AttentionItem,
  attentionPageSchema,
  type QuestionQuality,
  questionQualitySchema,
} from './question-quality.schemas.js';
import { QuestionQualityService } from './question-quality.service.js';

@Controller('editor')
@Roles('editor')
export class QuestionQualityController {
  constructor(private readonly service: QuestionQualityService) {}

  @Get('needs-attention')
  @Returns(attentionPageSchema)
  listAttentionItems(
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<AttentionItem>> {
    return this.service.listAttentionItems(query);
  }

  @Get('questions/:id/quality')
  @Returns(questionQualitySchema)
  getQuality(@IdParam() questionId: string): Promise<QuestionQuality> {
    return this.service.getQuality(questionId);
  }

  @Post('questions/:id/confirm-key')
  @ReturnsNoContent()
  confirmKey(@IdParam() questionId: string): Promise<void> {
    return this.service.confirmKey(questionId);
  }
}
