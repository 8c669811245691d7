import { createContext, useMemo } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import { type Contributions, type Feature, listContributions } from './feature';

export const FeaturesContext = createContext<readonly Feature[] | null>(null);

/** Returns what every feature added to `slot`, so the caller imports none of them. */
export function useContributions<Slot extends keyof Contributions>(
  slot: Slot,
): Contributions[Slot][] {
  const features = useRequiredContext(FeaturesContext, 'FeaturesContext');
  return useMemo(() => listContributions(features, slot), [features, slot]);
}
