import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppError } from '@/i18n';
import type { SessionSnapshot } from '@/session/sessionSnapshot';

export type LockState = 'disabled' | 'unlocked' | 'locked';

export type SessionState =
  | { phase: 'restoring' }
  | { phase: 'failed'; error: AppError }
  | { phase: 'signedOut'; expiredEmail?: string; isAccountDeleted?: boolean }
  | {
      phase: 'signedIn';
      snapshot: SessionSnapshot;
      activeFarmId: string | null;
      lockState: LockState;
    };

export function selectLockState({ session }: { session: SessionState }): LockState {
  return session.phase === 'signedIn' ? session.lockState : 'disabled';
}

export function selectPulledVersion(
  { session }: { session: SessionState },
  farmId: string,
): number | undefined {
  return session.phase === 'signedIn' ? session.snapshot.pulledVersions[farmId] : undefined;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ phase: 'restoring' }),
  reducers: {
    setSessionState: (_state, action: PayloadAction<SessionState>) => action.payload,
    setSnapshot(state, action: PayloadAction<SessionSnapshot>) {
      if (state.phase === 'signedIn') {
        state.snapshot = action.payload;
      }
    },
    setLockState(state, action: PayloadAction<LockState>) {
      if (state.phase === 'signedIn') {
        state.lockState = action.payload;
      }
    },
    setActiveFarmId(state, action: PayloadAction<string | null>) {
      if (state.phase === 'signedIn') {
        state.activeFarmId = action.payload;
      }
    },
  },
});

export const { setSessionState, setSnapshot, setLockState, setActiveFarmId } = sessionSlice.actions;
