import type { Feature } from '@/registry/feature';

declare module '@/navigation/routes' {
  interface RouteParams {
    LotDetail: { lotId: string };
  }
}

export const lotsFeature: Feature = {};
