import { Module } from '@nestjs/common';
import { LoggerModule } from 'nestjs-pino';
import { ENVIRONMENT, type Environment } from '../config/environment.js';

@Module({
  imports: [
    LoggerModule.forRootAsync({
      inject: [ENVIRONMENT],
      useFactory: (environment: Environment) => ({
        pinoHttp: { level: environment.LOG_LEVEL },
        // The module's middleware uses AsyncLocalStorage, which slows every promise on Node 20.
        // logRequests takes its place.
        forRoutes: [],
      }),
    }),
  ],
})
export class LoggingModule {}
