import { Module } from '@nestjs/common';

import { CatalogModule } from '../catalog/catalog.module.js';
import { QuestionsModule } from '../questions/questions.module.js';
import { UsersModule } from '../users/users.module.js';
import { PracticePoolRepository } from './practice-pool.repository.js';
import { PracticeController } from './practice.controller.js';
import { PracticeRepository } from './practice.repository.js';
import { PracticeService } from './practice.service.js';

@Module({
  imports: [CatalogModule, QuestionsModule, UsersModule],
  controllers: [PracticeController],
  providers: [PracticePoolRepository, PracticeRepository, PracticeService],
})
export class PracticeModule {}
