import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { SessionExpiredError } from '@/api/errors';
import type { RootState } from '@/store/rootReducer';
import type { StoreDependencies } from '@/store/StoreDependencies';

import { ChuteController } from '../services/ChuteController';

/** Dispatches nothing: it only hands the signed-in user's database to the controller. */
export function createChuteController(
  farmId: string,
  sessionId: string,
): ThunkAction<ChuteController, RootState, StoreDependencies, UnknownAction> {
  return (_dispatch, _getState, { sessionManager }) => {
    const userSession = sessionManager.findSession();
    if (!userSession) {
      throw new SessionExpiredError();
    }
    return new ChuteController({ ...userSession.context, farmId }, sessionId);
  };
}
