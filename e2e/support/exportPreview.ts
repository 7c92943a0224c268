import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../output/preview');

/** Builds the back office and the dev entry for the browser. REUSE_PREVIEW=1 keeps the last builds. */
export default function exportPreview(): void {
  if (process.env.REUSE_PREVIEW) return;
  // Otherwise each worker's server would build it, and Vite refuses concurrent builds.
  execFileSync('npm', ['run', 'build:back-office', '--prefix', 'server']);
  execFileSync(
    'npx',
    ['expo', 'export', '--no-minify', '--output-dir', '../output/preview', '-p', 'web', 'dev'],
    { env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
}
