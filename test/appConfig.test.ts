import { execFileSync } from 'node:child_process';

const { _internal } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://track.example.com' },
  }),
);

describe('native permissions', () => {
  it('declares iOS usage descriptions only for the camera, photos and foreground location', () => {
    const keys = Object.keys(_internal.modResults.ios.infoPlist);

    expect(keys.filter((key) => key.endsWith('UsageDescription')).sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('requests only the Android permissions that features use', () => {
    const permissions = _internal.modResults.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  });
});

describe('native settings', () => {
  const { android, ios } = _internal.modResults;

  it('keeps the Android layout left-to-right in every locale', () => {
    expect(android.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
      _: 'false',
    });
  });

  it('associates the iOS app with the API host', () => {
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:track.example.com',
    ]);
  });

  it('opens only transfer links of the API host on Android', () => {
    const [activity] = android.manifest.manifest.application[0].activity;
    const links = activity['intent-filter'].flatMap(({ data = [] }) => data.map(({ $ }) => $));

    expect(links.filter((link) => link['android:scheme'] === 'https')).toEqual([
      {
        'android:scheme': 'https',
        'android:host': 'track.example.com',
        'android:pathPrefix': '/accept/',
      },
    ]);
  });
});
