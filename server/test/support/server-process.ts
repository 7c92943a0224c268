import { spawn } from 'node:child_process';
import { once } from 'node:events';
import getPort from 'get-port';
import { vi } from 'vitest';
import { ENVIRONMENT, type EnvironmentVariables } from '../../src/config/environment.js';
import { app, standIns } from './test-server.js';

const SOURCE_ARGUMENTS = ['--import', '@swc-node/register/esm-register', 'src/main.ts'];
export const BUILD_ARGUMENTS = ['dist/main.js'];

export const PROCESS_WAIT_OPTIONS = { timeout: 120_000, interval: 100 };

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

/** The production entry point in its own process, on the test file's database and stand-ins. */
export async function spawnServer(
  variables: EnvironmentVariables = {},
  nodeArguments = SOURCE_ARGUMENTS,
) {
  const port = variables.PORT ?? String(await getPort());
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...standIns.variables,
    NODE_ENV: 'production',
    DATABASE_URL: app.get(ENVIRONMENT).DATABASE_URL,
    DATABASE_POOL_SIZE: '4',
    JOB_CONCURRENCY: '2',
    HOST: '127.0.0.1',
    PORT: port,
    PUBLIC_URL: url,
    ...variables,
  };
  const child = spawn(process.execPath, nodeArguments, { env });
  const exit = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  const isRunning = () => child.exitCode === null && child.signalCode === null;
  const isReady = () => {
    if (!isRunning()) throw new Error(`The server exited before it was ready: ${output}`);
    return fetch(`${url}/health/ready`).then(
      ({ ok }) => ok,
      () => false,
    );
  };
  return {
    url,
    port,
    exit,
    isRunning,
    getOutput: () => output,
    waitUntilReady: () => vi.waitUntil(isReady, PROCESS_WAIT_OPTIONS),
    stop: async (signal: NodeJS.Signals = 'SIGKILL') => {
      child.kill(signal);
      await exit;
    },
  };
}
