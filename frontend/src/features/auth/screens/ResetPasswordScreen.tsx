import {
  RESET_CODE_LIFETIME_MINUTES,
  type ResetPasswordRequest,
  resetPasswordRequestSchema,
} from '@aboio/domain/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormScreen, IntroCard, TextField, useToast } from '@/components/ui';
import { translateError } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { signIn, useAppDispatch } from '@/store';

import { NewPasswordField } from '../components/NewPasswordField';
import { resetPassword, sendResetCode } from '../store/passwordResetThunks';

export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { email } = useRouteParams('ResetPassword');
  const form = useForm({
    resolver: zodResolver(resetPasswordRequestSchema),
    defaultValues: { email, code: '', newPassword: '' },
  });

  async function savePassword(request: ResetPasswordRequest): Promise<void> {
    await dispatch(resetPassword(request));
    try {
      await dispatch(signIn({ email, password: request.newPassword }));
    } catch (error) {
      // The code is consumed, so submitting this form again could only fail.
      showToast({
        tone: 'error',
        message: t('auth.reset.signInFailure', { reason: translateError(error) }),
      });
      navigation.goBack();
    }
  }

  async function resendCode(): Promise<void> {
    await dispatch(sendResetCode({ email }));
    showToast({ message: t('auth.reset.resent') });
  }

  return (
    <FormScreen
      form={form}
      title={t('auth.reset.title')}
      submitLabel={t('auth.reset.submit')}
      onSubmit={savePassword}
      errorFields={{ reset_code_invalid: 'code' }}
    >
      <IntroCard
        icon="mail-outline"
        title={t('auth.reset.codeTitle')}
        message={t('auth.reset.codeMessage', { email, minuteCount: RESET_CODE_LIFETIME_MINUTES })}
      />
      <TextField
        control={form.control}
        name="code"
        label={t('auth.reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <NewPasswordField control={form.control} name="newPassword" label={t('auth.newPassword')} />
      <Button variant="ghost" label={t('auth.reset.resend')} onPress={resendCode} />
    </FormScreen>
  );
}
