import { Module } from '@nestjs/common';

import { MentorsModule } from '../../mentors/mentors.module.js';
import { ResultsModule } from '../../results/results.module.js';
import { ReportsModule } from '../reports.module.js';
import { StrategyController } from './strategy.controller.js';
import { StrategyRepository } from './strategy.repository.js';
import { StrategyService } from './strategy.service.js';

@Module({
  imports: [MentorsModule, ReportsModule, ResultsModule],
  controllers: [StrategyController],
  providers: [StrategyRepository, StrategyService],
})
export class StrategyModule {}
