import type { Feature } from '@/registry/feature';

declare module '@/navigation/routes' {
  interface RouteParams {
    AnimalDetail: { animalId: string };
  }
}

export const animalDetailFeature: Feature = {};
