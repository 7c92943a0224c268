import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { UsersModule } from '../users/users.module.js';
import { IdentityRemovalService } from './identity-removal.service.js';
import { OidcClient } from './oidc-client.js';
import { SocialAuthorizationService } from './social-authorization.service.js';
import { SocialGrantsService } from './social-grants.service.js';
import { SocialSignInController } from './social-sign-in.controller.js';
import { SocialSignInRepository } from './social-sign-in.repository.js';

@Module({
  imports: [AuthModule, UsersModule],
  controllers: [SocialSignInController],
  providers: [
    IdentityRemovalService,
    OidcClient,
    SocialAuthorizationService,
    SocialGrantsService,
    SocialSignInRepository,
  ],
  exports: [IdentityRemovalService],
})
export class SocialSignInModule {}
