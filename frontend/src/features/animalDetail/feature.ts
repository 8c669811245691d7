import type { Feature } from '@/registry/feature';

import { AnimalDetailScreen } from './screens/AnimalDetailScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    AnimalDetail: { animalId: string };
  }
}

export const animalDetailFeature: Feature = {
  screens: [{ name: 'AnimalDetail', component: AnimalDetailScreen }],
};
