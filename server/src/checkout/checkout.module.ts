import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module.js';
import { FoodModule } from '../food/food.module.js';
import { PurchasesModule } from '../purchases/purchases.module.js';
import { TicketsModule } from '../tickets/tickets.module.js';
import { UsersModule } from '../users/users.module.js';
import { CheckoutService } from './checkout.service.js';
import { FoodCheckoutController } from './food-checkout.controller.js';
import { FoodCheckoutService } from './food-checkout.service.js';
import { FulfilmentRegistry } from './fulfilment-registry.js';
import { OrderCancellationService } from './order-cancellation.service.js';
import { PurchasesController } from './purchases.controller.js';
import { RefundsService } from './refunds.service.js';
import { SettlementService } from './settlement.service.js';
import { StaffOrderCancellationController } from './staff-order-cancellation.controller.js';
import { TicketCheckoutService } from './ticket-checkout.service.js';
import { VisitorPurchasesService } from './visitor-purchases.service.js';

@Module({
  imports: [EventsModule, FoodModule, PurchasesModule, TicketsModule, UsersModule],
  controllers: [FoodCheckoutController, PurchasesController, StaffOrderCancellationController],
  providers: [
    CheckoutService,
    FoodCheckoutService,
    FulfilmentRegistry,
    OrderCancellationService,
    RefundsService,
    SettlementService,
    TicketCheckoutService,
    VisitorPurchasesService,
  ],
})
export class CheckoutModule {}
