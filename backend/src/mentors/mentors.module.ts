import { Module } from '@nestjs/common';

import { NotificationsModule } from '../notifications/notifications.module.js';
import { UsersModule } from '../users/users.module.js';
import { MentorAccessService } from './mentor-access.service.js';
import { MentorInvitesRepository } from './mentor-invites.repository.js';
import { MentorLinksRepository } from './mentor-links.repository.js';
import { MentorLinksService } from './mentor-links.service.js';
import { MentorsController } from './mentors.controller.js';

@Module({
  imports: [NotificationsModule, UsersModule],
  controllers: [MentorsController],
  providers: [
    MentorAccessService,
    MentorInvitesRepository,
    MentorLinksRepository,
    MentorLinksService,
  ],
  exports: [MentorAccessService, MentorLinksService],
})
export class MentorsModule {}
