import { Module } from '@nestjs/common';

import { CohortsRepository } from './cohorts.repository.js';
import { CohortsService } from './cohorts.service.js';
import { ResultsRepository } from './results.repository.js';
import { ResultsService } from './results.service.js';

@Module({
  providers: [CohortsRepository, CohortsService, ResultsService, ResultsRepository],
  exports: [CohortsService, ResultsService],
})
export class ResultsModule {}
