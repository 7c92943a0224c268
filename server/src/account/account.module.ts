import { Module } from '@nestjs/common';
import { SocialSignInModule } from '../social-sign-in/social-sign-in.module.js';
import { StaffModule } from '../staff/staff.module.js';
import { TransfersModule } from '../transfers/transfers.module.js';
import { UsersModule } from '../users/users.module.js';
import { AccountDeletionRepository } from './account-deletion.repository.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { AccountController } from './account.controller.js';
import { AccountRepository } from './account.repository.js';
import { AccountService } from './account.service.js';

@Module({
  imports: [SocialSignInModule, StaffModule, TransfersModule, UsersModule],
  controllers: [AccountController],
  providers: [AccountDeletionRepository, AccountDeletionService, AccountRepository, AccountService],
})
export class AccountModule {}
