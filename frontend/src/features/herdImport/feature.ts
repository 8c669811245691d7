import type { Feature } from '@/registry/feature';

declare module '@/navigation/routes' {
  interface RouteParams {
    HerdImport: undefined;
  }
}

export const herdImportFeature: Feature = {};
