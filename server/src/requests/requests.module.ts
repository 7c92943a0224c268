import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { UsersModule } from '../users/users.module.js';
import { RequestsController } from './requests.controller.js';
import { RequestsRepository } from './requests.repository.js';
import { RequestsService } from './requests.service.js';
import { StaffRequestsController } from './staff-requests.controller.js';
import { StaffRequestsService } from './staff-requests.service.js';

@Module({
  imports: [MediaModule, NotificationsModule, UsersModule],
  controllers: [RequestsController, StaffRequestsController],
  providers: [RequestsRepository, RequestsService, StaffRequestsService],
})
export class RequestsModule {}
