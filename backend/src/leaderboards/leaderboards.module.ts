import { Module } from '@nestjs/common';

import { FriendsModule } from '../friends/friends.module.js';
import { LeaderboardsController } from './leaderboards.controller.js';
import { LeaderboardsRepository } from './leaderboards.repository.js';
import { LeaderboardsService } from './leaderboards.service.js';

@Module({
  imports: [FriendsModule],
  controllers: [LeaderboardsController],
  providers: [LeaderboardsService, LeaderboardsRepository],
})
export class LeaderboardsModule {}
