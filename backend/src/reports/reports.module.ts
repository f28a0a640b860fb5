import { Module } from '@nestjs/common';

import { MentorsModule } from '../mentors/mentors.module.js';
import { ReportScopeService } from './report-scope.service.js';

@Module({
  imports: [MentorsModule],
  providers: [ReportScopeService],
  exports: [ReportScopeService],
})
export class ReportsModule {}
