import { Module } from '@nestjs/common';

import { FormulaTypesetter } from './formula-typesetter.js';
import { GlyphStore } from './glyph-store.js';
import { RichTextController } from './rich-text.controller.js';
import { RichTextRepository } from './rich-text.repository.js';
import { RichTextService } from './rich-text.service.js';

@Module({
  controllers: [RichTextController],
  providers: [RichTextService, RichTextRepository, FormulaTypesetter, GlyphStore],
  exports: [RichTextService],
})
export class RichTextModule {}
