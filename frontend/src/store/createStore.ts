import { configureStore, type Store } from '@reduxjs/toolkit';
import { delay } from 'es-toolkit';

import type { PlatformServices } from '@/platform';
import { type Feature, listContributions } from '@/registry/feature';
import { createNetworkAwareClient } from '@/session/createNetworkAwareClient';
import { SessionManager } from '@/session/SessionManager';
import type { SyncStatus } from '@/sync/SyncScheduler';

import { appApi, createTableTags } from './appApi';
import { createCommitBatcher } from './createCommitBatcher';
import { type AppDispatch, type AppThunk, rootReducer, type RootState } from './rootReducer';
import { refreshSnapshot, signOut } from './sessionThunks';
import { StoreDependencies } from './StoreDependencies';
import { setSyncStatus } from './syncStatusSlice';

const LONG_PULL_REFRESH_INTERVAL_MS = 1000;

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

function refreshStore(tableNames: string[]): AppThunk {
  return async (dispatch, getState) => {
    dispatch(appApi.util.invalidateTags(createTableTags(tableNames)));
    await dispatch(refreshSnapshot());
    if (getState().syncStatus.pull) {
      await delay(LONG_PULL_REFRESH_INTERVAL_MS);
    }
  };
}

export function createStore(services: PlatformServices, features: readonly Feature[]): AppStore {
  const handleCommit = createCommitBatcher((tableNames) =>
    store.dispatch(refreshStore(tableNames)).catch(console.error),
  );

  function handleSyncStatusChange(status: SyncStatus): void {
    store.dispatch(setSyncStatus(status));
    if (Object.values(status.errorCodes).includes('session_expired')) {
      store.dispatch(signOut({ isExpired: true })).catch(console.error);
    } else if (!status.isSyncing) {
      // Subscription access changes with time alone, and a run ends every minute, also offline.
      handleCommit([]);
    }
  }

  const httpClient = createNetworkAwareClient(services.config.apiUrl, services.network);
  const sessionManager = new SessionManager({
    services,
    httpClient,
    syncTasks: listContributions(features, 'syncTasks'),
    listeners: {
      onCommit: handleCommit,
      onAccountChange: () => handleCommit([]),
      onSyncStatusChange: handleSyncStatusChange,
      onUnexpectedError: console.error,
    },
  });

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: {
          extraArgument: new StoreDependencies(sessionManager, httpClient, services, features),
        },
        // Both checks walk the whole cache on each action, and it holds thousands of rows.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(appApi.middleware),
  });
  return store;
}
