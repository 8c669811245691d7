import { useContext } from 'react';

import type { SessionFarm } from '@/session/sessionSnapshot';
import { ActiveFarmContext } from '@/store/sessionContexts';

/** Null when no farm screen can open: no farm is open, or its subscription is locked. */
export function useUnlockedFarm(): SessionFarm | null {
  const farm = useContext(ActiveFarmContext);
  return farm?.access.level === 'locked' ? null : farm;
}
