import { Controller, Get, HttpCode } from '@nestjs/common';
import { HealthCheck, type HealthCheckResult, HealthCheckService } from '@nestjs/terminus';
import { Access } from '../auth/access.decorator.js';
import { DatabaseHealthIndicator } from './database-health-indicator.js';

@Controller('health')
export class HealthController {
  constructor(
    private readonly health: HealthCheckService,
    private readonly databaseIndicator: DatabaseHealthIndicator,
  ) {}

  /** Answers while the process runs. The app also probes it to tell whether it has a connection. */
  @Get('live')
  @Access('public')
  @HttpCode(204)
  checkLiveness(): void {}

  @Get('ready')
  @Access('public')
  @HealthCheck()
  checkReadiness(): Promise<HealthCheckResult> {
    return this.health.check([() => this.databaseIndicator.checkDatabase()]);
  }
}
