import mitt from 'mitt';
import { z } from 'zod';

import type { LocationAccess, LocationProvider } from '@/platform/locationProvider';

import type { DevControlGroup } from '../controls/devControl';
import { createStoredState } from './storedState';

const UPDATE_INTERVAL_MS = 1000;
const STALE_FIX_AGE_MS = 10 * 60 * 1000;
/** Latitude, longitude and accuracy in meters. The point is in a paddock of the demo ranch. */
const DEFAULT_POSITION = '-20.423, -53.917, 8';

const positionSchema = z.tuple([z.number(), z.number(), z.number()]);
const events = mitt<{ move: undefined }>();
const access = createStoredState<LocationAccess>('locationAccess', 'granted');
const position = createStoredState('position', parsePosition(DEFAULT_POSITION));
const fixAgeMs = createStoredState('fixAgeMs', 0);

function parsePosition(text: string): z.infer<typeof positionSchema> {
  return positionSchema.parse(text.split(',').map(Number));
}

function setPosition(text: string): void {
  position.set(parsePosition(text));
  fixAgeMs.set(0);
  events.emit('move');
}

export const fakeLocationProvider: LocationProvider = {
  requestAccess: () => Promise.resolve(access.get()),

  watchFixes(listener) {
    function emitFix(): void {
      const [latitude, longitude, accuracyM] = position.get();
      listener({ latitude, longitude, accuracyM, timestampMs: Date.now() - fixAgeMs.get() });
    }
    emitFix();
    events.on('move', emitFix);
    const interval = setInterval(emitFix, UPDATE_INTERVAL_MS);
    return Promise.resolve(() => {
      events.off('move', emitFix);
      clearInterval(interval);
    });
  },
};

export const locationProviderControls: DevControlGroup[] = [
  {
    title: 'GPS',
    controls: [
      {
        id: 'location.setPosition',
        label: 'Set latitude, longitude, accuracy',
        defaultInput: DEFAULT_POSITION,
        run: setPosition,
      },
      {
        id: 'location.loseSignal',
        label: 'Only a stale fix',
        run: () => fixAgeMs.set(STALE_FIX_AGE_MS),
      },
      { id: 'location.grant', label: 'Allow', run: () => access.set('granted') },
      { id: 'location.deny', label: 'Deny', run: () => access.set('denied') },
      { id: 'location.disable', label: 'Switch off', run: () => access.set('disabled') },
    ],
  },
];
