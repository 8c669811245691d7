import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppError } from '@/i18n';
import type { SessionSnapshot } from '@/session/sessionSnapshot';

export type SessionState =
  | { phase: 'restoring' }
  | { phase: 'failed'; error: AppError }
  | { phase: 'signedOut'; expiredEmail?: string }
  | { phase: 'signedIn'; snapshot: SessionSnapshot; activeFarmId: string | null };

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
    setActiveFarmId(state, action: PayloadAction<string | null>) {
      if (state.phase === 'signedIn') {
        state.activeFarmId = action.payload;
      }
    },
  },
});

export const { setSessionState, setSnapshot, setActiveFarmId } = sessionSlice.actions;
