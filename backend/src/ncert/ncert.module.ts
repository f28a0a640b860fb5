import { Module } from '@nestjs/common';

import { RichTextModule } from '../rich-text/rich-text.module.js';
import { UploadsModule } from '../uploads/uploads.module.js';
import { NcertImagesService } from './imports/ncert-images.service.js';
import { NcertImportsController } from './imports/ncert-imports.controller.js';
import { NcertImportsService } from './imports/ncert-imports.service.js';
import { NcertEditorController } from './ncert-editor.controller.js';
import { NcertEditorService } from './ncert-editor.service.js';
import { NcertController } from './ncert.controller.js';
import { NcertRepository } from './ncert.repository.js';
import { NcertService } from './ncert.service.js';

@Module({
  imports: [RichTextModule, UploadsModule],
  controllers: [NcertController, NcertEditorController, NcertImportsController],
  providers: [
    NcertEditorService,
    NcertImagesService,
    NcertImportsService,
    NcertRepository,
    NcertService,
  ],
})
export class NcertModule {}
