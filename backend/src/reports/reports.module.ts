import { Module } from '@nestjs/common';

import { MentorsModule } from '../mentors/mentors.module.js';
import { PerformanceRepository } from './performance/performance.repository.js';
import { PerformanceService } from './performance/performance.service.js';
import { ReportScopeService } from './report-scope.service.js';
import { ReportsController } from './reports.controller.js';
import { MasteryRepository } from './topics/mastery.repository.js';
import { TopicReportsRepository } from './topics/topic-reports.repository.js';
import { TopicReportsService } from './topics/topic-reports.service.js';

@Module({
  imports: [MentorsModule],
  controllers: [ReportsController],
  providers: [
    ReportScopeService,
    PerformanceService,
    PerformanceRepository,
    TopicReportsService,
    TopicReportsRepository,
    MasteryRepository,
  ],
  exports: [ReportScopeService, TopicReportsService],
})
export class ReportsModule {}
