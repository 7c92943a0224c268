import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the path of every module that went into a build, from its source maps. */
export function listBuildSources(buildDirectory: string): string[] {
  return readdirSync(buildDirectory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(buildDirectory, name), 'utf8')).sources);
}
