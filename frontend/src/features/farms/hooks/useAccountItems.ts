import type { MoreItem } from '@/registry/feature';
import { useContributions } from '@/registry/useContributions';

/** Returns the items of Mais that need no farm. */
export function useAccountItems(): MoreItem[] {
  const screens = useContributions('screens').filter((screen) => screen.scope === 'account');
  return useContributions('moreItems').filter((item) =>
    screens.some((screen) => screen.name === item.routeName),
  );
}
