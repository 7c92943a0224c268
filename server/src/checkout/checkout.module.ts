import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module.js';
import { PurchasesModule } from '../purchases/purchases.module.js';
import { TicketsModule } from '../tickets/tickets.module.js';
import { UsersModule } from '../users/users.module.js';
import { CheckoutService } from './checkout.service.js';
import { FulfilmentRegistry } from './fulfilment-registry.js';
import { PurchasesController } from './purchases.controller.js';
import { RefundsService } from './refunds.service.js';
import { SettlementService } from './settlement.service.js';
import { TicketCheckoutService } from './ticket-checkout.service.js';
import { VisitorPurchasesService } from './visitor-purchases.service.js';

@Module({
  imports: [EventsModule, PurchasesModule, TicketsModule, UsersModule],
  controllers: [PurchasesController],
  providers: [
    CheckoutService,
    FulfilmentRegistry,
    RefundsService,
    SettlementService,
    TicketCheckoutService,
    VisitorPurchasesService,
  ],
})
export class CheckoutModule {}
