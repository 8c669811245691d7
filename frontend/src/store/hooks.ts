import { canEdit, canRecordFieldWork, canView, type Module } from '@aboio/domain/access';
import { type CalendarDate, getDateInTimeZone } from '@aboio/domain/calendar';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { subscribeToClock } from '@/hooks/useNow';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Account } from '@/session/AccountStore';
import type { SessionFarm, UnsentCounts } from '@/session/sessionSnapshot';
import { getSyncCondition, type SyncCondition } from '@/session/syncCondition';
import type { SyncStatus } from '@/sync/SyncScheduler';

import type { AppDispatch, RootState } from './rootReducer';
import { AccountContext, ActiveFarmContext } from './sessionContexts';
import { selectPulledVersion } from './sessionSlice';
import { syncNow } from './sessionThunks';

const NO_FARMS: SessionFarm[] = [];
const NO_UNSENT_COUNTS: UnsentCounts = { pendingCount: 0, failedCount: 0 };

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useFarms(): SessionFarm[] {
  return useAppSelector(({ session }) =>
    session.phase === 'signedIn' ? session.snapshot.farms : NO_FARMS,
  );
}

export function useActiveFarm(): SessionFarm {
  return useRequiredContext(ActiveFarmContext, 'ActiveFarmContext');
}

export function useActiveFarmId(): string {
  return useActiveFarm().id;
}

/**
 * The farm's pulled version when the component mounted. An edit form passes it to its mutation, so
 * that replacing a value pulled while the form was open lists a conflict.
 */
export function useSeenVersion(): number | undefined {
  const store = useStore<RootState>();
  const farmId = useActiveFarmId();
  const [seenVersion] = useState(() => selectPulledVersion(store.getState(), farmId));
  return seenVersion;
}

export function useCanView(...modules: Module[]): boolean {
  return canView(useActiveFarm().permissions, ...modules);
}

/** True when one of `modules` may be edited and the subscription is not read-only. */
export function useCanEdit(...modules: Module[]): boolean {
  const { access, permissions } = useActiveFarm();
  return access.level === 'full' && canEdit(permissions, ...modules);
}

export function useCanRecordFieldWork(): boolean {
  const { access, permissions } = useActiveFarm();
  return access.level === 'full' && canRecordFieldWork(permissions);
}

/** The date in the farm's time zone. The component renders again after midnight. */
export function useToday(): CalendarDate {
  const { timeZone } = useActiveFarm();
  return useSyncExternalStore(subscribeToClock, () => getDateInTimeZone(new Date(), timeZone));
}

export function useSyncStatus(): SyncStatus {
  return useAppSelector((state) => state.syncStatus);
}

export function useUnsentCounts(): UnsentCounts {
  return useAppSelector(({ session }) =>
    session.phase === 'signedIn' ? session.snapshot.unsentCounts : NO_UNSENT_COUNTS,
  );
}

export function useSyncCondition(): SyncCondition {
  return getSyncCondition(useSyncStatus(), useUnsentCounts());
}

/** For the `onRefresh` prop of a list. */
export function useSyncNow(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(syncNow()), [dispatch]);
}
