import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';

import { type AuthUser, CurrentUser, Roles } from '../common/http/access.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/http/route-decorators.js';
import { type PageQuery, pageQuerySchema } from '../common/pagination.js';
import { type CodeEntry, codeEntrySchema } from '../users/link-code.js';
import {
  type Friendship,
  type FriendshipPage,
  friendshipPageSchema,
  friendshipSchema,
} from './friends.schemas.js';
import { FriendsService } from './friends.service.js';

@Controller('friends')
@Roles('student')
export class FriendsController {
  constructor(private readonly service: FriendsService) {}

  @Get()
  @Returns(friendshipPageSchema)
  listFriendships(
    @CurrentUser() user: AuthUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<FriendshipPage> {
    return this.service.listFriendships(user.id, query);
  }

  @Post()
  @Returns(friendshipSchema)
  sendRequest(
    @CurrentUser() user: AuthUser,
    @Body({ schema: codeEntrySchema }) { code }: CodeEntry,
  ): Promise<Friendship> {
    return this.service.sendRequest(user.id, code);
  }

  @Post(':id/accept')
  @ReturnsNoContent()
  acceptRequest(@CurrentUser() user: AuthUser, @IdParam() id: string): Promise<void> {
    return this.service.answerRequest(user.id, id, 'accepted');
  }

  @Post(':id/decline')
  @ReturnsNoContent()
  declineRequest(@CurrentUser() user: AuthUser, @IdParam() id: string): Promise<void> {
    return this.service.answerRequest(user.id, id, 'declined');
  }

  @Delete(':id')
  @ReturnsNoContent()
  removeFriendship(@CurrentUser() user: AuthUser, @IdParam() id: string): Promise<void> {
    return this.service.removeFriendship(user.id, id);
  }
}
