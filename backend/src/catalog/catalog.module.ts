import { Module } from '@nestjs/common';

import { PurchasesModule } from '../purchases/purchases.module.js';
import { QuestionsModule } from '../questions/questions.module.js';
import { ResultsModule } from '../results/results.module.js';
import { CatalogController } from './catalog.controller.js';
import { CatalogRepository } from './catalog.repository.js';
import { CatalogService } from './catalog.service.js';
import { OverviewController } from './overview.controller.js';
import { OverviewRepository } from './overview.repository.js';
import { OverviewService } from './overview.service.js';
import { QuestionChangeListener } from './question-change-listener.js';
import { SeriesEditorController } from './series-editor.controller.js';
import { SeriesEditorService } from './series-editor.service.js';
import { SeriesRepository } from './series.repository.js';
import { TestAccessService } from './test-access.service.js';
import { TestBuilderController } from './test-builder.controller.js';
import { TestBuilderService } from './test-builder.service.js';
import { TestEditorController } from './test-editor.controller.js';
import { TestEditorService } from './test-editor.service.js';
import { TestsRepository } from './tests.repository.js';

@Module({
  imports: [PurchasesModule, QuestionsModule, ResultsModule],
  controllers: [
    CatalogController,
    OverviewController,
    SeriesEditorController,
    TestBuilderController,
    TestEditorController,
  ],
  providers: [
    CatalogRepository,
    CatalogService,
    OverviewRepository,
    OverviewService,
    QuestionChangeListener,
    SeriesEditorService,
    SeriesRepository,
    TestAccessService,
    TestBuilderService,
    TestEditorService,
    TestsRepository,
  ],
  exports: [SeriesEditorService, TestAccessService, TestEditorService, TestsRepository],
})
export class CatalogModule {}
