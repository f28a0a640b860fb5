import { Body, Controller, Delete, Get, HttpStatus, Post, Put } from '@nestjs/common';

import { Roles } from '../common/http/access.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/http/route-decorators.js';
import { NcertEditorService } from './ncert-editor.service.js';
import {
  type NcertInput,
  ncertInputSchema,
  type NcertSource,
  ncertSourceSchema,
  type NcertUpdate,
  ncertUpdateSchema,
} from './ncert.schemas.js';
import { NcertService } from './ncert.service.js';

@Controller('editor/ncert/solutions')
@Roles('editor')
export class NcertEditorController {
  constructor(
    private readonly ncertService: NcertService,
    private readonly editorService: NcertEditorService,
  ) {}

  @Post()
  @Returns(ncertSourceSchema, HttpStatus.CREATED)
  createNcertSolution(@Body({ schema: ncertInputSchema }) input: NcertInput): Promise<NcertSource> {
    return this.editorService.createSolution(input);
  }

  @Get(':id')
  @Returns(ncertSourceSchema)
  getNcertSource(@IdParam() id: string): Promise<NcertSource> {
    return this.ncertService.getRow(id);
  }

  @Put(':id')
  @Returns(ncertSourceSchema)
  updateNcertSolution(
    @IdParam() id: string,
    @Body({ schema: ncertUpdateSchema }) update: NcertUpdate,
  ): Promise<NcertSource> {
    return this.editorService.updateSolution(id, update);
  }

  @Delete(':id')
  @ReturnsNoContent()
  deleteNcertSolution(@IdParam() id: string): Promise<void> {
    return this.editorService.deleteSolution(id);
  }
}
