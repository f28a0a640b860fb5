import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';

import { type AuthUser, CurrentUser, SignedIn } from '../common/http/access.js';
import { Returns, ReturnsNoContent } from '../common/http/route-decorators.js';
import { type Page, type PageQuery, pageQuerySchema } from '../common/pagination.js';
import {
  type Notification,
  notificationPageSchema,
  type NotificationPreferences,
  preferencesSchema,
  type ReadMarker,
  readMarkerSchema,
  type UnreadCount,
  unreadCountSchema,
} from './notifications.schemas.js';
import { NotificationsService } from './notifications.service.js';

@Controller('notifications')
@SignedIn()
export class NotificationsController {
  constructor(private readonly service: NotificationsService) {}

  @Get()
  @Returns(notificationPageSchema)
  listNotifications(
    @CurrentUser() user: AuthUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Notification>> {
    return this.service.listNotifications(user.id, query);
  }

  @Get('unread-count')
  @Returns(unreadCountSchema)
  getUnreadCount(@CurrentUser() user: AuthUser): Promise<UnreadCount> {
    return this.service.getUnreadCount(user.id);
  }

  @Post('read')
  @ReturnsNoContent()
  markRead(
    @CurrentUser() user: AuthUser,
    @Body({ schema: readMarkerSchema }) marker: ReadMarker,
  ): Promise<void> {
    return this.service.markRead(user.id, new Date(marker.until));
  }

  @Get('preferences')
  @Returns(preferencesSchema)
  getPreferences(@CurrentUser() user: AuthUser): Promise<NotificationPreferences> {
    return this.service.getPreferences(user.id);
  }

  @Put('preferences')
  @ReturnsNoContent()
  savePreferences(
    @CurrentUser() user: AuthUser,
    @Body({ schema: preferencesSchema }) preferences: NotificationPreferences,
  ): Promise<void> {
    return this.service.savePreferences(user.id, preferences);
  }
}
