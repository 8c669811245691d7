import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

import { beforeAll, describe, expect, it } from 'vitest';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Returns the native files as the config plugins write them for a build with `variables`. */
async function introspectConfig(variables) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
    {
      cwd: new URL('..', import.meta.url),
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...variables },
    },
  );
  return JSON.parse(stdout)._internal.modResults;
}

describe('a release build', () => {
  let android, ios, application;

  beforeAll(async () => {
    ({ android, ios } = await introspectConfig({ API_URL: 'https://api.invalid' }));
    application = android.manifest.manifest.application[0].$;
  });

  it('compiles SQLCipher in', () => {
    expect(ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'expo.sqlite.useSQLCipher',
      value: 'true',
    });
  });

  it('turns Android backups off', () => {
    expect(application['android:allowBackup']).toBe('false');
  });

  it('allows no cleartext traffic', () => {
    expect(application['android:usesCleartextTraffic']).toBe('false');
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  // Gradle later merges in the libraries' own: camera, notifications, boot, wake lock and network state.
  it('declares only the Android permissions that the app uses', () => {
    const permissionNames = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the unused permissions that libraries merge in', () => {
    expect(android.manifest.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'android.permission.ACCESS_WIFI_STATE', 'tools:node': 'remove' },
    });
  });

  it('has only the iOS usage texts that the app needs, in Portuguese', () => {
    const usageTexts = Object.entries(ios.infoPlist).filter(([key]) => key.includes('Usage'));
    const portugueseText = expect.stringMatching(/^O Aboio (usa|não usa|acessa) /);

    expect(Object.fromEntries(usageTexts)).toEqual({
      NSBluetoothAlwaysUsageDescription: portugueseText,
      NSCameraUsageDescription: portugueseText,
      NSFaceIDUsageDescription: portugueseText,
      NSLocalNetworkUsageDescription: portugueseText,
      NSLocationWhenInUseUsageDescription: portugueseText,
      NSMicrophoneUsageDescription: portugueseText,
      NSMotionUsageDescription: portugueseText,
      NSPhotoLibraryUsageDescription: portugueseText,
      NSSpeechRecognitionUsageDescription: portugueseText,
    });
  });

  it.each([
    ['a keyboard-mode reader connects', ['keyboard', 'keyboardHidden', 'navigation']],
    ['the SIM changes', ['mcc', 'mnc']],
    ['the font size changes', ['fontScale']],
  ])('keeps the Android activity when %s', (_event, expectedChanges) => {
    const [activity] = android.manifest.manifest.application[0].activity;

    expect(activity.$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(expectedChanges),
    );
  });

  it('adopts the iOS scene lifecycle', () => {
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  it('has no iOS entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });
});

it.each([
  [{}, 'API_URL must be set'],
  [{ API_URL: 'http://api.invalid' }, 'API_URL must use HTTPS'],
])('stops a release build with the variables %j', async (variables, expectedMessage) => {
  await expect(introspectConfig(variables)).rejects.toThrow(expectedMessage);
});
