import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { MailModule } from '../mail/mail.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { TicketsModule } from '../tickets/tickets.module.js';
import { UsersModule } from '../users/users.module.js';
import { AppLinksController } from './app-links.controller.js';
import { TransferClosingService } from './transfer-closing.service.js';
import { TransferContextService } from './transfer-context.service.js';
import { TransferErasureService } from './transfer-erasure.service.js';
import { TransferNotifier } from './transfer-notifier.js';
import { TransferPageController } from './transfer-page.controller.js';
import { TransferPageService } from './transfer-page.service.js';
import { TransfersController } from './transfers.controller.js';
import { TransfersRepository } from './transfers.repository.js';
import { TransfersService } from './transfers.service.js';

@Module({
  imports: [AuthModule, MailModule, NotificationsModule, TicketsModule, UsersModule],
  controllers: [AppLinksController, TransferPageController, TransfersController],
  providers: [
    TransferClosingService,
    TransferContextService,
    TransferErasureService,
    TransferNotifier,
    TransferPageService,
    TransfersRepository,
    TransfersService,
  ],
  exports: [TransferClosingService, TransferErasureService],
})
export class TransfersModule {}
