import { Module } from '@nestjs/common';
import { PurchasesModule } from '../purchases/purchases.module.js';
import { TicketsModule } from '../tickets/tickets.module.js';
import { ScansRepository } from './scans.repository.js';
import { ScansService } from './scans.service.js';
import { StaffScansController } from './staff-scans.controller.js';
import { StaffTicketsController } from './staff-tickets.controller.js';
import { TicketLookupService } from './ticket-lookup.service.js';

@Module({
  imports: [PurchasesModule, TicketsModule],
  controllers: [StaffScansController, StaffTicketsController],
  providers: [ScansRepository, ScansService, TicketLookupService],
})
export class ScansModule {}
