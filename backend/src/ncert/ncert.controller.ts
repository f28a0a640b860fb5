import { Controller, Get, Query } from '@nestjs/common';

import { Roles } from '../common/http/access.js';
import { IdParam, Returns } from '../common/http/route-decorators.js';
import type { Page } from '../common/pagination.js';
import {
  type ChapterQuery,
  chapterQuerySchema,
  type ExerciseQuery,
  exerciseQuerySchema,
  type NcertGroup,
  ncertGroupPageSchema,
  type NcertSolution,
  ncertSolutionSchema,
  type NcertSummary,
  ncertSummaryPageSchema,
  type SolutionQuery,
  solutionQuerySchema,
} from './ncert.schemas.js';
import { NcertService } from './ncert.service.js';

@Controller('ncert')
@Roles('student', 'editor')
export class NcertController {
  constructor(private readonly ncertService: NcertService) {}

  @Get('chapters')
  @Returns(ncertGroupPageSchema)
  listNcertChapters(
    @Query({ schema: chapterQuerySchema }) query: ChapterQuery,
  ): Promise<Page<NcertGroup>> {
    return this.ncertService.listGroups('chapter', query);
  }

  @Get('exercises')
  @Returns(ncertGroupPageSchema)
  listNcertExercises(
    @Query({ schema: exerciseQuerySchema }) query: ExerciseQuery,
  ): Promise<Page<NcertGroup>> {
    return this.ncertService.listGroups('exercise', query);
  }

  @Get('solutions')
  @Returns(ncertSummaryPageSchema)
  listNcertSolutions(
    @Query({ schema: solutionQuerySchema }) query: SolutionQuery,
  ): Promise<Page<NcertSummary>> {
    return this.ncertService.listSolutions(query);
  }

  @Get('solutions/:id')
  @Returns(ncertSolutionSchema)
  getNcertSolution(@IdParam() id: string): Promise<NcertSolution> {
    return this.ncertService.getSolution(id);
  }
}
