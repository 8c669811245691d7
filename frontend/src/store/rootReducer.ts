import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { appApi } from './appApi';
import { sessionSlice } from './sessionSlice';
import type { StoreDependencies } from './StoreDependencies';
import { syncStatusSlice } from './syncStatusSlice';

export const rootReducer = combineSlices(appApi, sessionSlice, syncStatusSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk = ThunkAction<Promise<void>, RootState, StoreDependencies, UnknownAction>;
