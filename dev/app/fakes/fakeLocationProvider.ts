import type { LocationProvider } from '@/platform/locationProvider';

import type { DevControlGroup } from '../controls/devControl';

export const fakeLocationProvider: LocationProvider = {};

export const locationProviderControls: DevControlGroup[] = [];
