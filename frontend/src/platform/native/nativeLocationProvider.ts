import type { LocationProvider } from '../locationProvider';

export const nativeLocationProvider: LocationProvider = {};
