import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  type LocationOptions,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { Platform } from 'react-native';

import type { LocationProvider } from '../locationProvider';

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android would ask to turn on network location, and give no GPS fix after a refusal.
  mayShowUserSettingsDialog: false,
};

/** An approximate location is off by kilometers, so it never identifies a paddock. */
function isPrecise({ granted, android, ios }: LocationPermissionResponse): boolean {
  return granted && android?.accuracy !== 'coarse' && ios?.accuracy !== 'reduced';
}

export const nativeLocationProvider: LocationProvider = {
  async requestAccess() {
    // iOS reports the permission as denied while location services are off.
    if (!(await hasServicesEnabledAsync())) {
      return 'disabled';
    }
    // On Android, even a request that is already granted reports the app as in the background.
    if (isPrecise(await getForegroundPermissionsAsync())) {
      return 'granted';
    }
    return isPrecise(await requestForegroundPermissionsAsync()) ? 'granted' : 'denied';
  },

  async watchFixes(listener) {
    const subscription = await watchPositionAsync(WATCH_OPTIONS, ({ coords, timestamp }) =>
      listener({
        latitude: coords.latitude,
        longitude: coords.longitude,
        accuracyM: coords.accuracy ?? Infinity,
        // Android delivers no old fix, but its satellite time can differ from the phone's clock.
        timestampMs: Platform.OS === 'android' ? Date.now() : timestamp,
      }),
    );
    return () => subscription.remove();
  },
};
