import { existsSync } from 'node:fs';
import { type Environment, parseEnvironment } from './environment.js';

/** Reads process.env, completed by a .env file in the working directory. */
export function loadEnvironment(): Environment {
  return parseEnvironment(loadVariables());
}

/** For a command that needs the database and no other setting. */
export function loadDatabaseUrl(): string {
  const { DATABASE_URL } = loadVariables();
  if (!DATABASE_URL) throw new Error('DATABASE_URL is not set, in the environment or in .env');
  return DATABASE_URL;
}

function loadVariables(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}
