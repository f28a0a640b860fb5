import { Module } from '@nestjs/common';

import { ReportsModule } from '../reports.module.js';
import { CausesController } from './causes.controller.js';
import { CausesRepository } from './causes.repository.js';
import { CausesService } from './causes.service.js';

@Module({
  imports: [ReportsModule],
  controllers: [CausesController],
  providers: [CausesRepository, CausesService],
})
export class CausesModule {}
