import { Module } from '@nestjs/common';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { LoggerModule } from 'nestjs-pino';
import { ENVIRONMENT, type Environment } from '../config/environment.js';

@Module({
  imports: [
    LoggerModule.forRootAsync({
      inject: [ENVIRONMENT],
      useFactory: (environment: Environment) => ({
        pinoHttp: {
          level: environment.LOG_LEVEL,
          // Headers and query strings carry tokens and addresses, so only these fields are logged.
          serializers: {
            req: ({ method, url }: IncomingMessage) => ({ method, path: url?.split('?')[0] }),
            res: ({ statusCode }: ServerResponse) => ({ statusCode }),
          },
        },
      }),
    }),
  ],
})
export class LoggingModule {}
