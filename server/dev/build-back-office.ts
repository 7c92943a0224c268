import { execFile } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { BACK_OFFICE_BUILD_DIRECTORY } from '../src/http/serve-back-office.js';

const SOURCE_DIRECTORY = join(BACK_OFFICE_BUILD_DIRECTORY, '../src');

function getModifiedTime(path: string): number {
  return statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

/** Builds only when a source file is newer than the build. */
export async function buildBackOfficeIfStale(): Promise<void> {
  const buildTime = getModifiedTime(join(BACK_OFFICE_BUILD_DIRECTORY, 'index.html'));
  const isStale = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' }).some(
    (path) => getModifiedTime(join(SOURCE_DIRECTORY, path)) > buildTime,
  );
  if (!isStale) return;
  // Another server may be serving the directory, so the earlier files stay.
  await promisify(execFile)('npm', ['run', 'build:back-office', '--', '--no-emptyOutDir'], {
    cwd: SOURCE_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production' },
  });
}
