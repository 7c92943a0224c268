import { existsSync } from 'node:fs';
import { type Environment, parseEnvironment } from './environment.js';

/** Reads process.env, completed by a .env file in the working directory. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return parseEnvironment(process.env);
}
