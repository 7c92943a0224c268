import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

// A server test checks the venue snapshot. The marker images' bytes depend on the platform's libvips.
const GENERATED_FILES = [
  'server/openapi.json',
  'server/back-office/src/api/api.generated.ts',
  'src/types/api.generated.ts',
];

function readGeneratedFiles(): Map<string, string> {
  const contents = new Map(GENERATED_FILES.map((path) => [path, readFileSync(path, 'utf8')]));
  return contents.set('server/drizzle', readdirSync('server/drizzle').join());
}

const contentsBefore = readGeneratedFiles();
execSync('npm run generate:api');
execSync('npm run generate:migration --prefix server');

for (const [path, content] of readGeneratedFiles()) {
  if (content === contentsBefore.get(path)) continue;
  console.error(`${path} was out of date and has been regenerated: commit it.`);
  process.exitCode = 1;
}
