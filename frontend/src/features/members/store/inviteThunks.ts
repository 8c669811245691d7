import { sessionResponseSchema } from '@aboio/domain/auth';
import { memberFarmSchema } from '@aboio/domain/farms';
import {
  type InviteCodeRequest,
  type InvitePreview,
  invitePreviewSchema,
  type InviteSignInRequest,
  type InviteSignUpRequest,
} from '@aboio/domain/members';

import { openFarm, startSession } from '@/store';
import type { AppThunk } from '@/store/rootReducer';

type PreviewThunk = (...thunkArguments: Parameters<AppThunk>) => Promise<InvitePreview>;

export function previewInvite(data: InviteCodeRequest): PreviewThunk {
  return (_dispatch, _getState, { httpClient }) =>
    httpClient.request({ method: 'POST', url: '/invites/preview', data }, invitePreviewSchema);
}

export function acceptInvite(data: InviteCodeRequest): AppThunk {
  return async (dispatch, _getState, { sessionManager }) => {
    const session = sessionManager.getSession();
    const farm = await session.client.request(
      { method: 'POST', url: '/invites/accept', data },
      memberFarmSchema,
    );
    await session.storeFarms([farm]);
    await dispatch(openFarm(farm.id));
  };
}

function joinAndSignIn(url: string, data: InviteSignUpRequest | InviteSignInRequest): AppThunk {
  return async (dispatch, _getState, { httpClient }) => {
    const response = await httpClient.request({ method: 'POST', url, data }, sessionResponseSchema);
    await dispatch(startSession(response, data.password));
    // The response does not say which of several farms is the invite's.
    const [farm, ...otherFarms] = response.farms;
    if (farm && otherFarms.length === 0) {
      await dispatch(openFarm(farm.id));
    }
  };
}

export function joinWithNewAccount(request: InviteSignUpRequest): AppThunk {
  return joinAndSignIn('/invites/sign-up', request);
}

export function joinWithCredentials(request: InviteSignInRequest): AppThunk {
  return joinAndSignIn('/invites/sign-in', request);
}
