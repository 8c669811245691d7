import type { Feature } from '@/registry/feature';

import type { MovementDraft } from './movementDraft';

declare module '@/navigation/routes' {
  interface RouteParams {
    MovementForm:
      | {
          animalIds?: string[];
          /** Moves the whole lot. */
          lotId?: string;
          reason?: MovementDraft['reason'];
          toLotId?: string;
          toPaddockId?: string;
          /** Set by `useFinishMovementPricing`. */
          savedMovementIds?: string[];
        }
      | undefined;
    /** Registered by the feature that saves a purchase or sale together with its price. */
    MovementPricing: { draft: MovementDraft };
    MovementDetail: { movementId: string };
    MovementHistory: { lotId?: string; paddockId?: string } | undefined;
  }
}

export const movementsFeature: Feature = {};
