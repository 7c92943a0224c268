import { type DynamicModule, Module, StandardSchemaSerializerInterceptor } from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { AccountModule } from './account/account.module.js';
import { AuditModule } from './audit/audit.module.js';
import { AuthModule } from './auth/auth.module.js';
import { CarPinsModule } from './car-pins/car-pins.module.js';
import { CheckoutModule } from './checkout/checkout.module.js';
import type { Clock } from './config/clock.js';
import { ConfigModule } from './config/config.module.js';
import type { Environment } from './config/environment.js';
import { DatabaseModule } from './database/database.module.js';
import { EventsModule } from './events/events.module.js';
import { HealthModule } from './health/health.module.js';
import { LoggingModule } from './http/logging.module.js';
import { ProblemFilter } from './http/problem.filter.js';
import { ResponseCacheInterceptor } from './http/response-cache.interceptor.js';
import { ResponseCache } from './http/response-cache.js';
import { createValidationPipe } from './http/validation.pipe.js';
import { JobsModule } from './jobs/jobs.module.js';
import { MediaModule } from './media/media.module.js';
import { NewsModule } from './news/news.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { RacingModule } from './racing/racing.module.js';
import { RequestsModule } from './requests/requests.module.js';
import { ScansModule } from './scans/scans.module.js';
import { StaffModule } from './staff/staff.module.js';
import { SocialSignInModule } from './social-sign-in/social-sign-in.module.js';
import { TicketsModule } from './tickets/tickets.module.js';
import { TourModule } from './tour/tour.module.js';
import { TransfersModule } from './transfers/transfers.module.js';
import { VenueModule } from './venue/venue.module.js';
import { VenueSettingsModule } from './venue-settings/venue-settings.module.js';

@Module({
  imports: [
    AccountModule,
    AuditModule,
    AuthModule,
    CarPinsModule,
    CheckoutModule,
    DatabaseModule,
    EventsModule,
    HealthModule,
    JobsModule,
    LoggingModule,
    MediaModule,
    NewsModule,
    NotificationsModule,
    RacingModule,
    RequestsModule,
    ScansModule,
    SocialSignInModule,
    StaffModule,
    TicketsModule,
    TransfersModule,
    TourModule,
    VenueModule,
    VenueSettingsModule,
  ],
  providers: [
    ResponseCache,
    { provide: APP_FILTER, useClass: ProblemFilter },
    // Before the serializer, so that the cache stores its output.
    { provide: APP_INTERCEPTOR, useClass: ResponseCacheInterceptor },
    { provide: APP_INTERCEPTOR, useClass: StandardSchemaSerializerInterceptor },
    { provide: APP_PIPE, useFactory: createValidationPipe },
  ],
})
export class AppModule {
  static register(environment: Environment, clock: Clock): DynamicModule {
    return { module: AppModule, imports: [ConfigModule.register(environment, clock)] };
  }
}
