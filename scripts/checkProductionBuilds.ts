import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { collectLicenses, LICENSES_PATH } from './collectLicenses';
import { APP_EXPORT_DIRECTORY, exportProductionSourceMaps } from './exportProductionApp';
import { listBuildSources } from './listBuildSources';

const SERVER_BUILD_DIRECTORY = 'server/dist';

function assertNoDevSources(buildDirectory: string): void {
  const sources = listBuildSources(buildDirectory);
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  assert(projectSources.length > 0, `${buildDirectory} has no source maps to check`);

  const devSources = projectSources.filter((source) => /(^|\/)(dev|test)\//.test(source));
  assert.deepEqual(devSources, [], `${buildDirectory} contains code from dev/ or test/`);
  console.log(`${buildDirectory}: ${projectSources.length} sources, none from dev/ or test/`);
}

exportProductionSourceMaps();
assertNoDevSources(APP_EXPORT_DIRECTORY);
assert(
  readFileSync(LICENSES_PATH, 'utf8') === collectLicenses(),
  `${LICENSES_PATH} does not match the bundled packages: run npm ci && npm run generate:licenses`,
);

rmSync(SERVER_BUILD_DIRECTORY, { recursive: true, force: true });
execSync('npm run build --prefix server');
assertNoDevSources(SERVER_BUILD_DIRECTORY);
