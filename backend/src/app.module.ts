import { type DynamicModule, Module } from '@nestjs/common';

import { AccountDeletionModule } from './account-deletion/account-deletion.module.js';
import { type Adapters, AdaptersModule } from './adapters.js';
import { AttemptsModule } from './attempts/attempts.module.js';
import { AuthModule } from './auth/auth.module.js';
import { CatalogModule } from './catalog/catalog.module.js';
import { CommonModule } from './common/common.module.js';
import type { Config } from './common/config/config.js';
import { DoubtsModule } from './doubts/doubts.module.js';
import { FriendsModule } from './friends/friends.module.js';
import { HealthController } from './health/health.controller.js';
import { HomeModule } from './home/home.module.js';
import { LeaderboardsModule } from './leaderboards/leaderboards.module.js';
import { MentorsModule } from './mentors/mentors.module.js';
import { StudentsModule } from './mentors/students/students.module.js';
import { NcertModule } from './ncert/ncert.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { PracticeModule } from './practice/practice.module.js';
import { PurchasesModule } from './purchases/purchases.module.js';
import { QuestionImportsModule } from './question-imports/question-imports.module.js';
import { QuestionQualityModule } from './question-quality/question-quality.module.js';
import { QuestionsModule } from './questions/questions.module.js';
import { RegradesModule } from './regrades/regrades.module.js';
import { CausesModule } from './reports/causes/causes.module.js';
import { ReportsModule } from './reports/reports.module.js';
import { StrategyModule } from './reports/strategy/strategy.module.js';
import { ResultsModule } from './results/results.module.js';
import { RevisionModule } from './revision/revision.module.js';
import { RichTextModule } from './rich-text/rich-text.module.js';
import { UploadsModule } from './uploads/uploads.module.js';
import { UsersModule } from './users/users.module.js';

@Module({
  imports: [
    AccountDeletionModule,
    AttemptsModule,
    AuthModule,
    CatalogModule,
    CausesModule,
    DoubtsModule,
    FriendsModule,
    HomeModule,
    LeaderboardsModule,
    MentorsModule,
    NcertModule,
    NotificationsModule,
    PracticeModule,
    PurchasesModule,
    QuestionImportsModule,
    QuestionQualityModule,
    QuestionsModule,
    RegradesModule,
    ReportsModule,
    ResultsModule,
    RevisionModule,
    RichTextModule,
    StrategyModule,
    StudentsModule,
    UploadsModule,
    UsersModule,
  ],
  controllers: [HealthController],
})
export class AppModule {
  static register(config: Config, adapters: Adapters): DynamicModule {
    return {
      module: AppModule,
      imports: [CommonModule.register(config, adapters.clock), AdaptersModule.register(adapters)],
    };
  }
}
