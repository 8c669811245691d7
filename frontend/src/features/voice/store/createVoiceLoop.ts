import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { SessionExpiredError } from '@/api/errors';
import type { RootState } from '@/store/rootReducer';
import type { StoreDependencies } from '@/store/StoreDependencies';

import { interpretText } from '../services/interpretText';
import { VoiceLoop } from '../services/VoiceLoop';

/** Dispatches nothing: it hands the signed-in user's database and API client to the loop. */
export function createVoiceLoop(
  farmId: string,
): ThunkAction<VoiceLoop, RootState, StoreDependencies, UnknownAction> {
  return (_dispatch, _getState, { sessionManager, services, features }) => {
    const session = sessionManager.findSession();
    if (!session) {
      throw new SessionExpiredError();
    }
    const context = { ...session.context, farmId };
    return new VoiceLoop({
      ...context,
      services,
      features,
      interpret: (request) => interpretText(context, session.client, request),
    });
  };
}
