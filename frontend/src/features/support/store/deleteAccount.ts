import type { PasswordConfirmation } from '@aboio/domain/auth';
import { z } from 'zod';

import { getErrorCode } from '@/i18n';
import { signOut } from '@/store';
import type { AppThunk } from '@/store/rootReducer';

export function deleteAccount(data: PasswordConfirmation): AppThunk {
  return async (dispatch, _getState, { sessionManager }) => {
    const session = sessionManager.getSession();
    try {
      await session.client.request(
        { method: 'POST', url: '/auth/delete-account', data },
        z.unknown(),
      );
    } catch (error) {
      // An earlier attempt may have succeeded and lost its response.
      if (getErrorCode(error) !== 'account_deleted') {
        throw error;
      }
    }
    session.isAccountDeleted = true;
    await dispatch(signOut());
  };
}
