import { Module } from '@nestjs/common';

import { MentorAccessService } from './mentor-access.service.js';
import { MentorLinksRepository } from './mentor-links.repository.js';

@Module({
  providers: [MentorAccessService, MentorLinksRepository],
  exports: [MentorAccessService],
})
export class MentorsModule {}
