import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { MailModule } from '../mail/mail.module.js';
import { UsersModule } from '../users/users.module.js';
import { AccessGuard } from './access.guard.js';
import { AuthController } from './auth.controller.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';
import { SignInRepository } from './sign-in.repository.js';
import { SignInService } from './sign-in.service.js';

@Module({
  imports: [MailModule, UsersModule],
  controllers: [AuthController],
  providers: [
    SessionsRepository,
    SessionsService,
    SignInRepository,
    SignInService,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [SessionsService, SignInService],
})
export class AuthModule {}
