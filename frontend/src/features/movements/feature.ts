import type { Feature } from '@/registry/feature';

declare module '@/navigation/routes' {
  interface RouteParams {
    MovementForm: { animalIds?: string[]; lotId?: string } | undefined;
    MovementDetail: { movementId: string };
    MovementHistory: undefined;
  }
}

export const movementsFeature: Feature = {};
