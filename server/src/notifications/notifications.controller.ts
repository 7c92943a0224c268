import { Body, Controller, Delete, Get, HttpCode, Post, Put } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import type { Session } from '../auth/auth.table.js';
import { CurrentSession, CurrentUser } from '../auth/current-user.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { User } from '../users/users.table.js';
import {
  type MarkReadRequest,
  markReadRequestSchema,
  type NotificationListResponse,
  notificationListSchema,
  type PushTokenRequest,
  pushTokenRequestSchema,
} from './notifications.dto.js';
import { NotificationsService } from './notifications.service.js';
import { PushService } from './push.service.js';

@Controller('notifications')
export class NotificationsController {
  constructor(
    private readonly notifications: NotificationsService,
    private readonly push: PushService,
  ) {}

  @Get()
  @Access('visitor')
  @RespondsWith(notificationListSchema)
  listNotifications(@CurrentUser() user: User): Promise<NotificationListResponse> {
    return this.notifications.listNotifications(user.id);
  }

  @Post('read')
  @Access('visitor')
  @HttpCode(204)
  markRead(
    @CurrentUser() user: User,
    @Body({ schema: markReadRequestSchema }) body: MarkReadRequest,
  ): Promise<void> {
    return this.notifications.markRead(user.id, body.notificationIds);
  }

  @Put('push-token')
  @Access('visitor')
  @HttpCode(204)
  registerPushToken(
    @CurrentSession() session: Session,
    @Body({ schema: pushTokenRequestSchema }) body: PushTokenRequest,
  ): Promise<void> {
    return this.push.registerToken(session.id, body.token);
  }

  @Delete('push-token')
  @Access('visitor')
  @HttpCode(204)
  deletePushToken(@CurrentSession() session: Session): Promise<void> {
    return this.push.deleteToken(session.id);
  }
}
