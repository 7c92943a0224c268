import { setTimeout as delay } from 'node:timers/promises';
import { vi } from 'vitest';
import { ENVIRONMENT } from '../../src/config/environment.js';
import { ConnectionPool } from '../../src/database/connection-pool.js';
import {
  BUILD_ARGUMENTS,
  PROCESS_WAIT_OPTIONS,
  type ServerProcess,
  spawnServer,
} from '../support/server-process.js';
import { app, standIns } from '../support/test-server.js';
import { FaultProxy } from './fault-proxy.js';

const APPLICATION_NAME = 'fault-run-replica';
const REPLICA_COUNT = 2;

/** Two replicas of the production build, with a FaultProxy in front of each dependency. */
export class Cluster {
  readonly replicas: ServerProcess[] = [];
  private readonly pool = app.get(ConnectionPool);
  private readonly databaseProxy = new FaultProxy(app.get(ENVIRONMENT).DATABASE_URL);
  private readonly gatewayProxy = new FaultProxy(standIns.url);
  private readonly smtpProxy = new FaultProxy(standIns.mailInbox.smtpUrl);
  private variables = {};

  async start(): Promise<void> {
    this.variables = {
      DATABASE_URL: await this.databaseProxy.start(),
      PGAPPNAME: APPLICATION_NAME,
      PAYMENT_GATEWAY_URL: await this.gatewayProxy.start(),
      SMTP_URL: await this.smtpProxy.start(),
      DATABASE_POOL_SIZE: '10',
      JOB_CONCURRENCY: '8',
      LOG_LEVEL: 'warn',
    };
    while (this.replicas.length < REPLICA_COUNT) {
      this.replicas.push(await spawnServer(this.variables, BUILD_ARGUMENTS));
    }
    await Promise.all(this.replicas.map((replica) => replica.waitUntilReady()));
  }

  async stop(): Promise<void> {
    await Promise.all(this.replicas.map((replica) => replica.stop()));
    for (const proxy of [this.databaseProxy, this.gatewayProxy, this.smtpProxy]) proxy.stop();
  }

  /** Sends SIGKILL while both replicas hold job locks, and starts a new process on the same port. */
  async killReplica(): Promise<void> {
    this.smtpProxy.mode = 'silent';
    await vi.waitUntil(async () => {
      const { rowCount } = await this.pool.query(`
        select distinct locked_by from graphile_worker.jobs
        where task_identifier like 'send%mail' and locked_at > now() - interval '5 seconds'
          and locked_at < now() - interval '1 second'
      `);
      return rowCount === REPLICA_COUNT;
    }, PROCESS_WAIT_OPTIONS);
    const killedReplica = this.replicas.shift();
    await killedReplica?.stop('SIGKILL');
    this.restoreProxy(this.smtpProxy);

    const variables = { ...this.variables, PORT: killedReplica?.port };
    const replica = await spawnServer(variables, BUILD_ARGUMENTS);
    this.replicas.push(replica);
    await replica.waitUntilReady();
  }

  /** Ends the replicas' sessions from PostgreSQL's side, as its restart does. */
  async terminateDatabaseSessions(): Promise<void> {
    await this.pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = $1`,
      [APPLICATION_NAME],
    );
  }

  /** Loses the responses to statements in flight, commits included, then refuses connections. */
  async disconnectDatabase(durationMs: number): Promise<void> {
    this.databaseProxy.mode = 'silent';
    await delay(durationMs / 2);
    this.databaseProxy.mode = 'down';
    this.databaseProxy.dropConnections();
    await delay(durationMs / 2);
    this.restoreProxy(this.databaseProxy);
  }

  /** The gateway first ignores calls, and then carries them out without answering. */
  async timeOutGateway(durationMs: number): Promise<void> {
    standIns.paymentGateway.availability = 'hanging';
    await delay(durationMs / 2);
    standIns.paymentGateway.availability = 'available';
    this.gatewayProxy.mode = 'silent';
    await delay(durationMs / 2);
    this.restoreProxy(this.gatewayProxy);
  }

  async timeOutSmtp(durationMs: number): Promise<void> {
    this.smtpProxy.mode = 'silent';
    await delay(durationMs);
    this.restoreProxy(this.smtpProxy);
  }

  private restoreProxy(proxy: FaultProxy): void {
    proxy.dropConnections();
    proxy.mode = 'forwarding';
  }
}
