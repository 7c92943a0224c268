import { Module } from '@nestjs/common';
import { NotificationsController } from './notifications.controller.js';
import { NotificationsRepository } from './notifications.repository.js';
import { NotificationsService } from './notifications.service.js';
import { PushTokensRepository } from './push-tokens.repository.js';
import { PushService } from './push.service.js';

@Module({
  controllers: [NotificationsController],
  providers: [NotificationsRepository, NotificationsService, PushService, PushTokensRepository],
  exports: [NotificationsService],
})
export class NotificationsModule {}
