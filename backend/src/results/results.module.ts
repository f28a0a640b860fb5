import { Module } from '@nestjs/common';

import { ResultsRepository } from './results.repository.js';
import { ResultsService } from './results.service.js';

@Module({ providers: [ResultsService, ResultsRepository], exports: [ResultsService] })
export class ResultsModule {}
