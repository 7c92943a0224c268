import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../output/preview');

/** Builds the dev entry for the browser. REUSE_PREVIEW=1 keeps the previous build. */
export default function exportPreview(): void {
  if (process.env.REUSE_PREVIEW) return;
  execFileSync(
    'npx',
    ['expo', 'export', '--no-minify', '--output-dir', '../output/preview', '-p', 'web', 'dev'],
    { env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
}
