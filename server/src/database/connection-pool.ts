import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';
import { type Environment, InjectEnvironment } from '../config/environment.js';
import { CoalescingSocket } from './coalescing-socket.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 60_000;
// A replica that loses power closes no socket, so its open transactions would keep their locks.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

@Injectable()
export class ConnectionPool extends pg.Pool implements OnApplicationShutdown {
  constructor(@InjectEnvironment() environment: Environment) {
    super({
      connectionString: environment.DATABASE_URL,
      statement_timeout: STATEMENT_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
      keepAlive: true,
      max: environment.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      // Sends a statement without waiting for the previous one. See prepareStatement.
      pipeline: true,
      stream: () => new CoalescingSocket(),
    });
    // Without listeners on the pool and on each client, a dropped connection ends the process.
    const logger = new Logger(ConnectionPool.name);
    const logError = (error: Error): void => logger.warn(`Connection lost: ${error.message}`);
    this.on('error', logError);
    this.on('connect', (client) => client.on('error', logError));
  }

  onApplicationShutdown(): Promise<void> {
    return this.end();
  }
}
