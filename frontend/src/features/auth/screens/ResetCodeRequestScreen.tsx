import { type ResetCodeRequest, resetCodeRequestSchema } from '@aboio/domain/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, IntroCard } from '@/components/ui';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useAppDispatch } from '@/store';

import { EmailField } from '../components/EmailField';
import { SupportContacts } from '../components/SupportContacts';
import { sendResetCode } from '../store/passwordResetThunks';

export function ResetCodeRequestScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { email } = useRouteParams('ResetCodeRequest');
  const form = useForm({ resolver: zodResolver(resetCodeRequestSchema), defaultValues: { email } });

  async function requestCode(request: ResetCodeRequest): Promise<void> {
    await dispatch(sendResetCode(request));
    navigation.replace('ResetPassword', request);
  }

  return (
    <FormScreen
      form={form}
      title={t('auth.reset.action')}
      submitLabel={t('auth.reset.sendCode')}
      onSubmit={requestCode}
      secondarySubmit={{
        label: t('auth.reset.hasCode'),
        onSubmit: (request) => navigation.replace('ResetPassword', request),
      }}
    >
      <IntroCard
        icon="key-outline"
        title={t('auth.reset.requestTitle')}
        message={t('auth.reset.requestMessage')}
      />
      <EmailField control={form.control} name="email" />
      <SupportContacts title={t('auth.reset.contact')} />
    </FormScreen>
  );
}
