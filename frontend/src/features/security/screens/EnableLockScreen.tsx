import { type PasswordConfirmation, passwordConfirmationSchema } from '@aboio/domain/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, IntroCard, PasswordField, useToast } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useAppDispatch } from '@/store';

import { enableLock } from '../store/securityThunks';

export function EnableLockScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const form = useForm({
    resolver: zodResolver(passwordConfirmationSchema),
    defaultValues: { password: '' },
  });

  async function submitPassword(confirmation: PasswordConfirmation): Promise<void> {
    await dispatch(enableLock(confirmation));
    showToast({ message: t('security.biometrics.enabled') });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('security.biometrics.label')}
      submitLabel={t('security.biometrics.enable')}
      submitIcon="finger-print"
      onSubmit={submitPassword}
      errorFields={{ password_incorrect: 'password' }}
    >
      <IntroCard
        icon="key-outline"
        title={t('security.biometrics.enableTitle')}
        message={t('security.biometrics.enableMessage')}
      />
      <PasswordField control={form.control} name="password" label={t('auth.password')} />
    </FormScreen>
  );
}
