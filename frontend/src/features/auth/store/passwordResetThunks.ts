import type { ResetCodeRequest, ResetPasswordRequest } from '@aboio/domain/auth';
import { z } from 'zod';

import type { AppThunk } from '@/store/rootReducer';

export function sendResetCode(data: ResetCodeRequest): AppThunk {
  return async (_dispatch, _getState, { httpClient }) => {
    await httpClient.request({ method: 'POST', url: '/auth/send-reset-code', data }, z.unknown());
  };
}

export function resetPassword(data: ResetPasswordRequest): AppThunk {
  return async (_dispatch, _getState, { httpClient }) => {
    await httpClient.request({ method: 'POST', url: '/auth/reset-password', data }, z.unknown());
  };
}
