import { execFileSync } from 'node:child_process';

function introspectConfig(variables) {
  const output = execFileSync(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', ...variables },
      encoding: 'utf8',
    },
  );
  const { locales, _internal } = JSON.parse(output);
  const { android, ios } = _internal.modResults;
  return {
    locales,
    manifest: android.manifest.manifest,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
  };
}

const PURPOSE_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSRemindersFullAccessUsageDescription',
  'NSRemindersUsageDescription',
];

let config;

beforeAll(() => {
  config = introspectConfig({ APNS_ENVIRONMENT: 'production' });
});

// POST_NOTIFICATIONS is merged in from the library's own manifest at build time.
test('Android requests only the network, haptics and foreground location', () => {
  const permissions = config.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(permissions.sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('Android backup is off', () => {
  expect(config.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS declares only the expected purposes', () => {
  const keys = Object.keys(config.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  // expo-dev-client adds the local network purpose and removes it from a release build.
  expect(keys.sort()).toEqual(
    [...PURPOSE_KEYS, 'NSLocalNetworkUsageDescription'].sort(),
  );
});

test.each(PURPOSE_KEYS)('%s has its own Turkish and English text', (key) => {
  const { en, tr } = config.locales;

  expect(en.ios[key]).toBe(config.infoPlist[key]);
  expect(tr.ios[key]).toMatch(/[çğıöşü]/);
});

test('APNS_ENVIRONMENT sets the push entitlement', () => {
  expect(config.entitlements['aps-environment']).toBe('production');
});
