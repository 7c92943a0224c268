import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.js';

const RUN_TIMEOUT_MS = 600_000;

export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['test/fault-run/*.test.ts'],
    exclude: [],
    // Each file's replicas take most of PostgreSQL's default 100 connections.
    fileParallelism: false,
    reporters: 'verbose',
    testTimeout: RUN_TIMEOUT_MS,
    hookTimeout: RUN_TIMEOUT_MS,
  },
});
