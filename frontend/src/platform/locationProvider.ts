import type { Coordinates } from '@aboio/domain/geography';

export interface LocationFix extends Coordinates {
  /** The radius of uncertainty. Infinity when the receiver reports none. */
  accuracyM: number;
  timestampMs: number;
}

/** `denied` includes approximate access. `disabled` means that the phone's location is off. */
export type LocationAccess = 'granted' | 'denied' | 'disabled';

export interface LocationProvider {
  /** Shows the system's permission prompt when the user has not answered it yet. */
  requestAccess: () => Promise<LocationAccess>;
  /** The first fix may be an old, cached one. Resolves with a function that stops the updates. */
  watchFixes: (listener: (fix: LocationFix) => void) => Promise<() => void>;
}
