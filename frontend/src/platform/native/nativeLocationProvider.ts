import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  type LocationOptions,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import type { LocationProvider } from '../locationProvider';

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android would ask to turn on network location, and give no GPS fix after a refusal.
  mayShowUserSettingsDialog: false,
};

export const nativeLocationProvider: LocationProvider = {
  async requestAccess() {
    // iOS reports the permission as denied while location services are off.
    if (!(await hasServicesEnabledAsync())) {
      return 'disabled';
    }
    // On Android, even a request that is already granted reports the app as in the background.
    if ((await getForegroundPermissionsAsync()).granted) {
      return 'granted';
    }
    const { granted } = await requestForegroundPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  async watchFixes(listener) {
    const subscription = await watchPositionAsync(WATCH_OPTIONS, ({ coords, timestamp }) =>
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
