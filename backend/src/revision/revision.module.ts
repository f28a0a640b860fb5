import { Module } from '@nestjs/common';

import { RichTextModule } from '../rich-text/rich-text.module.js';
import { NotebookService } from './notebook.service.js';
import { ReviewsService } from './reviews.service.js';
import { RevisionController } from './revision.controller.js';
import { RevisionRepository } from './revision.repository.js';

@Module({
  imports: [RichTextModule],
  controllers: [RevisionController],
  providers: [NotebookService, ReviewsService, RevisionRepository],
  exports: [NotebookService],
})
export class RevisionModule {}
