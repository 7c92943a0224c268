import { Global, Module } from '@nestjs/common';
import { drizzle } from 'drizzle-orm/node-postgres';
import { ConnectionPool } from './connection-pool.js';
import { Database } from './database.js';

@Global()
@Module({
  providers: [
    ConnectionPool,
    {
      provide: Database,
      inject: [ConnectionPool],
      useFactory: (pool: ConnectionPool) => drizzle({ client: pool, casing: 'snake_case' }),
    },
  ],
  exports: [ConnectionPool, Database],
})
export class DatabaseModule {}
