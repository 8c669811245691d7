import type { Feature } from '@/registry/feature';

declare module '@/navigation/routes' {
  interface RouteParams {
    PaddockDetail: { paddockId: string };
    PaddockMap: undefined;
  }
}

export const paddocksFeature: Feature = {};
