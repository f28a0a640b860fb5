import { Module } from '@nestjs/common';

import { AttemptsModule } from '../attempts/attempts.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { QuestionQualityModule } from '../question-quality/question-quality.module.js';
import { QuestionsModule } from '../questions/questions.module.js';
import { RegradePreviewRepository } from './regrade-preview.repository.js';
import { RegradeRunner } from './regrade-runner.js';
import { RegradesController } from './regrades.controller.js';
import { RegradesRepository } from './regrades.repository.js';
import { RegradesService } from './regrades.service.js';
import { ScoreChangesService } from './score-changes.service.js';

@Module({
  imports: [AttemptsModule, NotificationsModule, QuestionQualityModule, QuestionsModule],
  controllers: [RegradesController],
  providers: [
    RegradePreviewRepository,
    RegradeRunner,
    RegradesRepository,
    RegradesService,
    ScoreChangesService,
  ],
})
export class RegradesModule {}
