import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { APP_EXPORT_DIRECTORY, exportProductionApp } from './exportProductionApp';

const SERVER_BUILD_DIRECTORY = 'server/dist';

function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(directory, name));
}

/** A source map lists every module that went into its build. */
function assertNoDevSources(buildDirectory: string): void {
  const sources: string[] = listFiles(buildDirectory, '.map').flatMap(
    (mapPath) => JSON.parse(readFileSync(mapPath, 'utf8')).sources,
  );
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  assert(projectSources.length > 0, `${buildDirectory} has no source maps to check`);

  const devSources = projectSources.filter((source) => /(^|\/)(dev|test)\//.test(source));
  assert.deepEqual(devSources, [], `${buildDirectory} contains code from dev/ or test/`);
  console.log(`${buildDirectory}: ${projectSources.length} sources, none from dev/ or test/`);
}

// The Hermes compiler has no build for Linux on Arm, and the source maps do not need it.
exportProductionApp(['--no-bytecode', '--source-maps']);
assertNoDevSources(APP_EXPORT_DIRECTORY);

rmSync(SERVER_BUILD_DIRECTORY, { recursive: true, force: true });
execSync('npm run build --prefix server');
assertNoDevSources(SERVER_BUILD_DIRECTORY);
