import type { LoginRequest, SessionResponse } from '@aboio/domain/auth';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

import { convertToAppError } from '@/i18n';

import { appApi } from './appApi';
import type { AppThunk } from './rootReducer';
import { setActiveFarmId, setSessionState, setSnapshot } from './sessionSlice';

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { sessionManager }) => {
    try {
      const session = await sessionManager.restoreSession();
      if (!session) {
        dispatch(setSessionState({ phase: 'signedOut' }));
        return;
      }
      const activeFarmId = await sessionManager.accountStore.getActiveFarmId();
      dispatch(
        setSessionState({
          phase: 'signedIn',
          snapshot: await session.getSnapshot(),
          activeFarmId,
          lockState: (await session.appLock.isEnabled()) ? 'locked' : 'disabled',
        }),
      );
    } catch (error) {
      console.error(error);
      dispatch(setSessionState({ phase: 'failed', error: convertToAppError(error) }));
    }
  };
}

/** Signs in with any response that carries tokens. Nobody may be signed in already. */
export function startSession(response: SessionResponse, password: string): AppThunk {
  return async (dispatch, _getState, { sessionManager }) => {
    const session = await sessionManager.startSession(response, password);
    dispatch(
      setSessionState({
        phase: 'signedIn',
        snapshot: await session.getSnapshot(),
        activeFarmId: null,
        lockState: (await session.appLock.isEnabled()) ? 'unlocked' : 'disabled',
      }),
    );
  };
}

export function signIn(credentials: LoginRequest): AppThunk {
  return async (dispatch, _getState, { sessionManager }) =>
    dispatch(startSession(await sessionManager.requestSession(credentials), credentials.password));
}

/** An expired session keeps the local data, and the sign-in screen says why it is showing. */
export function signOut({ isExpired } = { isExpired: false }): AppThunk {
  return async (dispatch, getState, { sessionManager }) => {
    const { session } = getState();
    if (session.phase !== 'signedIn') {
      return;
    }
    const expiredEmail = isExpired ? session.snapshot.account.user.email : undefined;
    const isAccountDeleted = sessionManager.findSession()?.isAccountDeleted;
    const reason = isAccountDeleted ? { isAccountDeleted } : { expiredEmail };
    dispatch(setSessionState({ phase: 'signedOut', ...reason }));
    try {
      await sessionManager.endSession({ keepsData: isExpired });
    } finally {
      dispatch(appApi.util.resetApiState());
    }
  };
}

/** Keeps the identity of each unchanged part, so that only the affected components render. */
export function refreshSnapshot(): AppThunk {
  return async (dispatch, getState, { sessionManager }) => {
    const snapshot = await sessionManager.findSession()?.getSnapshot();
    const { session } = getState();
    if (snapshot && session.phase === 'signedIn') {
      dispatch(setSnapshot(copyWithStructuralSharing(session.snapshot, snapshot)));
    }
  };
}

export function openFarm(farmId: string): AppThunk {
  return async (dispatch, _getState, { sessionManager }) => {
    await sessionManager.accountStore.saveActiveFarmId(farmId);
    await dispatch(refreshSnapshot());
    dispatch(setActiveFarmId(farmId));
    void dispatch(syncNow());
  };
}

/** Never rejects: the sync status holds the failures. */
export function syncNow(): AppThunk {
  return async (_dispatch, _getState, { sessionManager }) =>
    sessionManager.findSession()?.syncNow();
}
