import { Body, Controller, HttpCode, Put } from '@nestjs/common';
import { Access } from '../../auth/access.decorator.js';
import { IpRateLimit } from '../../http/ip-rate-limit.js';
import { type RemindersRequest, remindersRequestSchema } from './reminders.dto.js';
import { RemindersService } from './reminders.service.js';

@Controller('race-reminders')
export class RemindersController {
  constructor(private readonly reminders: RemindersService) {}

  @Put()
  @Access('public')
  @IpRateLimit()
  @HttpCode(204)
  saveReminders(@Body({ schema: remindersRequestSchema }) body: RemindersRequest): Promise<void> {
    return this.reminders.saveSubscription(body);
  }
}
