import { Module } from '@nestjs/common';

import { NotificationsModule } from '../notifications/notifications.module.js';
import { RichTextModule } from '../rich-text/rich-text.module.js';
import { UploadsModule } from '../uploads/uploads.module.js';
import { BlocksController } from './blocks.controller.js';
import { BlocksRepository } from './blocks.repository.js';
import { BlocksService } from './blocks.service.js';
import { DoubtsController } from './doubts.controller.js';
import { LinkedQuestionsRepository } from './linked-questions.repository.js';
import { ModerationController } from './moderation.controller.js';
import { ModerationRepository } from './moderation.repository.js';
import { ModerationService } from './moderation.service.js';
import { PostAccessService } from './post-access.service.js';
import { PostingService } from './posting.service.js';
import { PostsRepository } from './posts.repository.js';
import { ThreadsRepository } from './threads.repository.js';
import { ThreadsService } from './threads.service.js';

@Module({
  imports: [NotificationsModule, RichTextModule, UploadsModule],
  controllers: [BlocksController, DoubtsController, ModerationController],
  providers: [
    BlocksRepository,
    BlocksService,
    LinkedQuestionsRepository,
    ModerationRepository,
    ModerationService,
    PostAccessService,
    PostingService,
    PostsRepository,
    ThreadsRepository,
    ThreadsService,
  ],
})
export class DoubtsModule {}
