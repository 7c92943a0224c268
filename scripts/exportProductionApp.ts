import { execFileSync } from 'node:child_process';

export const APP_EXPORT_DIRECTORY = 'output/production';

/** Bundles the production entry for iOS and Android. */
export function exportProductionApp(extraArguments: string[] = []): void {
  const platformArguments = ['--platform', 'ios', '--platform', 'android'];
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      ...platformArguments,
      '--output-dir',
      APP_EXPORT_DIRECTORY,
      ...extraArguments,
    ],
    { env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env, EXPO_OFFLINE: '1' } },
  );
}

/** The Hermes compiler has no build for Linux on Arm, and the source maps do not need it. */
export function exportProductionSourceMaps(): void {
  exportProductionApp(['--no-bytecode', '--source-maps']);
}
