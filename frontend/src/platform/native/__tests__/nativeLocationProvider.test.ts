import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import { nativeLocationProvider } from '../nativeLocationProvider';

jest.mock('expo-location');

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

  expect(fixes).toEqual([{ latitude: -20, longitude: -54, accuracyM, timestampMs: 1000 }]);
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
