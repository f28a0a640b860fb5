import { type DynamicModule, Module } from '@nestjs/common';

import { SystemClock } from '../common/clock.js';
import { CommonModule } from '../common/common.module.js';
import type { Config } from '../common/config/config.js';
import { QuestionImportsModule } from '../question-imports/question-imports.module.js';
import { UsersModule } from '../users/users.module.js';

/** Only the modules that admin commands use, so that they need no setting but DATABASE_URL. */
@Module({ imports: [QuestionImportsModule, UsersModule] })
export class AdminModule {
  static register(config: Config): DynamicModule {
    return { module: AdminModule, imports: [CommonModule.register(config, new SystemClock())] };
  }
}
