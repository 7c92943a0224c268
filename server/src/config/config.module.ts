import { type DynamicModule, Module } from '@nestjs/common';
import { Clock } from './clock.js';
import { ENVIRONMENT, type Environment } from './environment.js';

@Module({})
export class ConfigModule {
  static register(environment: Environment, clock: Clock): DynamicModule {
    return {
      module: ConfigModule,
      global: true,
      providers: [
        { provide: ENVIRONMENT, useValue: environment },
        { provide: Clock, useValue: clock },
      ],
      exports: [ENVIRONMENT, Clock],
    };
  }
}
