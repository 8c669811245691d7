import { type ChangePasswordRequest, changePasswordRequestSchema } from '@aboio/domain/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, Notice, PasswordField, useToast } from '@/components/ui';
import { NewPasswordField } from '@/features/auth/components/NewPasswordField';
import { useAppNavigation } from '@/navigation/routes';
import { useAppDispatch } from '@/store';

import { changePassword } from '../store/securityThunks';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const form = useForm({
    resolver: zodResolver(changePasswordRequestSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  async function savePassword(request: ChangePasswordRequest): Promise<void> {
    await dispatch(changePassword(request));
    showToast({ message: t('security.password.changed') });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('security.password.change')}
      submitLabel={t('security.password.change')}
      onSubmit={savePassword}
      errorFields={{ password_incorrect: 'currentPassword' }}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('security.password.current')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField control={form.control} name="newPassword" label={t('auth.newPassword')} />
      <Notice message={t('security.password.note')} />
    </FormScreen>
  );
}
