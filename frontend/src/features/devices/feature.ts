import type { Feature } from '@/registry/feature';

declare module '@/navigation/routes' {
  interface RouteParams {
    Devices: undefined;
  }
}

export const devicesFeature: Feature = {};
