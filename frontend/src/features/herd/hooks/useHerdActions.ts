import type { SheetAction } from '@/components/ui';
import { useActiveFarm } from '@/store';

import type { HerdAction } from '../contributions';
import { useOpenLink } from './useOpenLink';

/** Returns the contributed actions that the member may take on `target`, for an `ActionSheet`. */
export function useHerdActions<Target>(
  actions: readonly HerdAction<Target>[],
  target: Target,
): SheetAction[] {
  const { access, permissions } = useActiveFarm();
  const openLink = useOpenLink();
  return actions
    .filter((action) => access.level === 'full' && action.isAllowed(permissions, target))
    .map(({ label, icon, getLink }) => ({ label, icon, onPress: () => openLink(getLink(target)) }));
}
