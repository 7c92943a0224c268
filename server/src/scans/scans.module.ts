import { Module } from '@nestjs/common';
import { TicketsModule } from '../tickets/tickets.module.js';
import { ScansRepository } from './scans.repository.js';
import { ScansService } from './scans.service.js';
import { StaffScansController } from './staff-scans.controller.js';

@Module({
  imports: [TicketsModule],
  controllers: [StaffScansController],
  providers: [ScansRepository, ScansService],
})
export class ScansModule {}
