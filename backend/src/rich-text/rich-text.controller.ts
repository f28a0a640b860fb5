import { Body, Controller, Post } from '@nestjs/common';

import { Roles } from '../common/http/access.js';
import { Returns } from '../common/http/route-decorators.js';
import {
  type Preview,
  type PreviewRequest,
  previewRequestSchema,
  previewSchema,
} from './rich-text.schemas.js';
import { RichTextService } from './rich-text.service.js';

@Controller('editor/rich-text')
@Roles('editor')
export class RichTextController {
  constructor(private readonly richTextService: RichTextService) {}

  @Post('preview')
  @Returns(previewSchema)
  previewSources(
    @Body({ schema: previewRequestSchema }) request: PreviewRequest,
  ): Promise<Preview> {
    return this.richTextService.previewSources(request.sources);
  }
}
