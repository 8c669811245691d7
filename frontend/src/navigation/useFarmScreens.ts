import type { ScreenDefinition } from '@/registry/feature';
import { useContributions } from '@/registry/useContributions';
import { useActiveFarm } from '@/store';

/** Returns the screens that the member may open on the active farm. */
export function useFarmScreens(): ScreenDefinition[] {
  const { permissions } = useActiveFarm();
  return useContributions('screens').filter(
    ({ scope, isAllowed }) => scope !== 'signedOut' && (isAllowed?.(permissions) ?? true),
  );
}
