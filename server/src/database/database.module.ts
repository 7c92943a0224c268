import { Global, Module } from '@nestjs/common';
import { ConnectionPool } from './connection-pool.js';
import { createDatabase } from './create-database.js';
import { Database } from './database.js';

@Global()
@Module({
  providers: [
    ConnectionPool,
    { provide: Database, inject: [ConnectionPool], useFactory: createDatabase },
  ],
  exports: [ConnectionPool, Database],
})
export class DatabaseModule {}
