import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase } from '../../dev/local-database.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file clones. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const template = await createTemporaryDatabase();
  await migrateDatabase(template.url);
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
