import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module.js';
import { FoodModule } from '../food/food.module.js';
import { MailModule } from '../mail/mail.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { PurchasesModule } from '../purchases/purchases.module.js';
import { TicketsModule } from '../tickets/tickets.module.js';
import { TransfersModule } from '../transfers/transfers.module.js';
import { UsersModule } from '../users/users.module.js';
import { CheckoutService } from './checkout.service.js';
import { FoodCheckoutController } from './food-checkout.controller.js';
import { FoodCheckoutService } from './food-checkout.service.js';
import { FulfilmentRegistry } from './fulfilment-registry.js';
import { OrderCancellationService } from './order-cancellation.service.js';
import { PendingPurchasesService } from './pending-purchases.service.js';
import { PurchasesController } from './purchases.controller.js';
import { ReceiptMailService } from './receipt-mail.service.js';
import { RefundNotifier } from './refund-notifier.js';
import { RefundsService } from './refunds.service.js';
import { SettlementService } from './settlement.service.js';
import { StaffOrderCancellationController } from './staff-order-cancellation.controller.js';
import { StaffPurchasesController } from './staff-purchases.controller.js';
import { StaffPurchasesRepository } from './staff-purchases.repository.js';
import { StaffPurchasesService } from './staff-purchases.service.js';
import { TicketCheckoutService } from './ticket-checkout.service.js';
import { VisitorPurchasesService } from './visitor-purchases.service.js';

@Module({
  controllers: [
    FoodCheckoutController,
    PurchasesController,
    StaffOrderCancellationController,
    StaffPurchasesController,
  ],
  imports: [
    EventsModule,
    FoodModule,
    MailModule,
    NotificationsModule,
    PurchasesModule,
    TicketsModule,
    TransfersModule,
    UsersModule,
  ],
  providers: [
    CheckoutService,
    FoodCheckoutService,
    FulfilmentRegistry,
    OrderCancellationService,
    PendingPurchasesService,
    ReceiptMailService,
    RefundNotifier,
    RefundsService,
    SettlementService,
    StaffPurchasesRepository,
    StaffPurchasesService,
    TicketCheckoutService,
    VisitorPurchasesService,
  ],
})
export class CheckoutModule {}
