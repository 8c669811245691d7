import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { PlatformComponents, PlatformServices } from '.';

export interface Platform {
  services: PlatformServices;
  components: PlatformComponents;
}

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatformServices(): PlatformServices {
  return useRequiredContext(PlatformContext, 'PlatformContext').services;
}

export function usePlatformComponents(): PlatformComponents {
  return useRequiredContext(PlatformContext, 'PlatformContext').components;
}
