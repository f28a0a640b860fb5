import { Body, Controller, Delete, Get, HttpStatus, Post, Put, Query } from '@nestjs/common';

import { Roles } from '../common/http/access.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/http/route-decorators.js';
import type { Page } from '../common/pagination.js';
import { type Publication, publicationSchema } from './series.schemas.js';
import { TestEditorService } from './test-editor.service.js';
import {
  type EditorTest,
  editorTestPageSchema,
  type EditorTestQuery,
  editorTestQuerySchema,
  editorTestSchema,
  type EditorTestSummary,
  type TestInput,
  testInputSchema,
  type TestUpdate,
  testUpdateSchema,
} from './tests.schemas.js';

@Controller('editor/tests')
@Roles('editor')
export class TestEditorController {
  constructor(private readonly editorService: TestEditorService) {}

  @Get()
  @Returns(editorTestPageSchema)
  listTests(
    @Query({ schema: editorTestQuerySchema }) query: EditorTestQuery,
  ): Promise<Page<EditorTestSummary>> {
    return this.editorService.listTests(query);
  }

  @Post()
  @Returns(editorTestSchema, HttpStatus.CREATED)
  createTest(@Body({ schema: testInputSchema }) input: TestInput): Promise<EditorTest> {
    return this.editorService.createTest(input);
  }

  @Get(':id')
  @Returns(editorTestSchema)
  getTest(@IdParam() id: string): Promise<EditorTest> {
    return this.editorService.getTest(id);
  }

  @Put(':id')
  @Returns(editorTestSchema)
  updateTest(
    @IdParam() id: string,
    @Body({ schema: testUpdateSchema }) update: TestUpdate,
  ): Promise<EditorTest> {
    return this.editorService.updateTest(id, update);
  }

  @Put(':id/published')
  @Returns(editorTestSchema)
  setPublished(
    @IdParam() id: string,
    @Body({ schema: publicationSchema }) { published }: Publication,
  ): Promise<EditorTest> {
    return this.editorService.setPublished(id, published);
  }

  @Post(':id/duplicate')
  @Returns(editorTestSchema, HttpStatus.CREATED)
  duplicateTest(@IdParam() id: string): Promise<EditorTest> {
    return this.editorService.duplicateTest(id);
  }

  @Delete(':id')
  @ReturnsNoContent()
  deleteTest(@IdParam() id: string): Promise<void> {
    return this.editorService.deleteTest(id);
  }
}
