import { Module } from '@nestjs/common';

import { ReportsModule } from '../../reports/reports.module.js';
import { MentorsModule } from '../mentors.module.js';
import { StudentsController } from './students.controller.js';
import { StudentsRepository } from './students.repository.js';
import { StudentsService } from './students.service.js';

/** Apart from MentorsModule because it reads reports, which depend on that module. */
@Module({
  imports: [MentorsModule, ReportsModule],
  controllers: [StudentsController],
  providers: [StudentsService, StudentsRepository],
})
export class StudentsModule {}
