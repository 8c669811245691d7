import {
  Accuracy,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import type { LocationProvider } from '../locationProvider';

const UPDATE_INTERVAL_MS = 1000;

export const nativeLocationProvider: LocationProvider = {
  async requestAccess() {
    // iOS reports the permission as denied while location services are off.
    if (!(await hasServicesEnabledAsync())) {
      return 'disabled';
    }
    const { granted } = await requestForegroundPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  async watchFixes(listener) {
    const subscription = await watchPositionAsync(
      { accuracy: Accuracy.Highest, timeInterval: UPDATE_INTERVAL_MS, distanceInterval: 0 },
      ({ coords, timestamp }) =>
        listener({
          latitude: coords.latitude,
          longitude: coords.longitude,
          accuracyM: coords.accuracy ?? Infinity,
          timestampMs: timestamp,
        }),
    );
    return () => subscription.remove();
  },
};
