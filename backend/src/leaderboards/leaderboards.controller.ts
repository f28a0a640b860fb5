import { Controller, Get, Query } from '@nestjs/common';

import { type AuthUser, CurrentUser, Roles } from '../common/http/access.js';
import { Returns } from '../common/http/route-decorators.js';
import {
  type Leaderboard,
  type LeaderboardQuery,
  leaderboardQuerySchema,
  leaderboardSchema,
} from './leaderboards.schemas.js';
import { LeaderboardsService } from './leaderboards.service.js';

@Controller('leaderboard')
@Roles('student', 'editor')
export class LeaderboardsController {
  constructor(private readonly service: LeaderboardsService) {}

  @Get()
  @Returns(leaderboardSchema)
  getLeaderboard(
    @CurrentUser() user: AuthUser,
    @Query({ schema: leaderboardQuerySchema }) query: LeaderboardQuery,
  ): Promise<Leaderboard> {
    return this.service.getLeaderboard(user, query);
  }
}
