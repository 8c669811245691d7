import type { ChangePasswordRequest, PasswordConfirmation } from '@aboio/domain/auth';
import { RuleError } from '@aboio/domain/errors';
import { z } from 'zod';

import { t } from '@/i18n';
import type { AppThunk } from '@/store/rootReducer';
import { setLockState } from '@/store/sessionSlice';

/** Tries both ways to unlock first, so that the user who enables the lock can always unlock. */
export function enableLock(data: PasswordConfirmation): AppThunk {
  return async (dispatch, _getState, { sessionManager, services }) => {
    const { client, appLock } = sessionManager.getSession();
    await client.request({ method: 'POST', url: '/auth/confirm-password', data }, z.unknown());
    const result = await services.biometrics.authenticate({
      message: t('security.biometrics.enable'),
      cancelLabel: t('common.actions.cancel'),
    });
    if (result !== 'success') {
      throw new RuleError('biometrics_failed');
    }
    await appLock.enable(data.password);
    dispatch(setLockState('unlocked'));
  };
}

export function disableLock(): AppThunk {
  return async (dispatch, _getState, { sessionManager }) => {
    await sessionManager.getSession().appLock.disable();
    dispatch(setLockState('disabled'));
  };
}

/** Resolves with the app still locked when the user cancels the prompt. */
export function unlockWithBiometrics(): AppThunk {
  return async (dispatch, _getState, { sessionManager, services }) => {
    const result = await services.biometrics.authenticate({
      message: t('security.lock.prompt'),
      cancelLabel: t('security.lock.usePassword'),
    });
    if (result === 'failure') {
      throw new RuleError('biometrics_not_recognized');
    }
    if (result === 'success') {
      await sessionManager.getSession().appLock.clearFailures();
      dispatch(setLockState('unlocked'));
    }
  };
}

export function unlockWithPassword({ password }: PasswordConfirmation): AppThunk {
  return async (dispatch, _getState, { sessionManager }) => {
    await sessionManager.getSession().appLock.verifyPassword(password);
    dispatch(setLockState('unlocked'));
  };
}

export function changePassword(data: ChangePasswordRequest): AppThunk {
  return async (_dispatch, _getState, { sessionManager }) => {
    const { client, appLock } = sessionManager.getSession();
    await client.request({ method: 'POST', url: '/auth/change-password', data }, z.unknown());
    await appLock.updatePassword(data.newPassword);
  };
}
