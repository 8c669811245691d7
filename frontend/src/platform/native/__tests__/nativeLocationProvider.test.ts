import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { Platform } from 'react-native';

import { nativeLocationProvider } from '../nativeLocationProvider';

jest.mock('expo-location');
jest.useFakeTimers({ now: 90_000 });

beforeEach(() => {
  jest.resetAllMocks();
  getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
});

it.each([
  [true, true, 'granted'],
  [true, false, 'denied'],
  [false, false, 'disabled'],
])('maps services %s and permission %s to %s', async (isEnabled, granted, expectedAccess) => {
  hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  requestForegroundPermissionsAsync.mockResolvedValue({ granted });

  expect(await nativeLocationProvider.requestAccess()).toBe(expectedAccess);
});

it.each([
  [8, 8],
  [null, Infinity],
])('reports an accuracy of %s as %s m', async (accuracy, accuracyM) => {
  const fixes = [];
  await nativeLocationProvider.watchFixes((fix) => fixes.push(fix));

  const [, emitLocation] = watchPositionAsync.mock.lastCall;
  emitLocation({ coords: { latitude: -20, longitude: -54, accuracy }, timestamp: 1000 });

  expect(fixes).toMatchObject([{ latitude: -20, longitude: -54, accuracyM }]);
});

it('does not request a permission that is already granted', async () => {
  hasServicesEnabledAsync.mockResolvedValue(true);
  getForegroundPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await nativeLocationProvider.requestAccess()).toBe('granted');
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('watches without requiring network location', async () => {
  await nativeLocationProvider.watchFixes(jest.fn());

  expect(watchPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

it.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'takes the approximate access %j as denied',
  async (details) => {
    hasServicesEnabledAsync.mockResolvedValue(true);
    getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });

    expect(await nativeLocationProvider.requestAccess()).toBe('denied');
  },
);

it("dates a fix by the phone's clock only on Android", async () => {
  const fixes = [];
  await nativeLocationProvider.watchFixes((fix) => fixes.push(fix));

  const [, emitLocation] = watchPositionAsync.mock.lastCall;
  emitLocation({ coords: {}, timestamp: 1000 });

  expect(fixes[0].timestampMs).toBe(Platform.select({ android: 90_000, ios: 1000 }));
});
