import { Injectable } from '@nestjs/common';
import { type HealthIndicatorResult, HealthIndicatorService } from '@nestjs/terminus';
import { ConnectionPool } from '../database/connection-pool.js';

@Injectable()
export class DatabaseHealthIndicator {
  constructor(
    private readonly indicators: HealthIndicatorService,
    private readonly pool: ConnectionPool,
  ) {}

  checkDatabase(): Promise<HealthIndicatorResult> {
    const indicator = this.indicators.check('database');
    return this.pool.query('select 1').then(
      () => indicator.up(),
      () => indicator.down(),
    );
  }
}
