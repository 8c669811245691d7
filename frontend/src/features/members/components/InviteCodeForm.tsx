import { type InviteCodeRequest, inviteCodeRequestSchema } from '@aboio/domain/members';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, IntroCard, TextField } from '@/components/ui';

interface InviteCodeFormProps {
  submitLabel: string;
  onSubmit: (request: InviteCodeRequest) => Promise<void>;
}

export function InviteCodeForm(props: InviteCodeFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(inviteCodeRequestSchema),
    defaultValues: { code: '' },
  });

  return (
    <FormScreen
      form={form}
      title={t('members.join.title')}
      errorFields={{ invite_invalid: 'code' }}
      {...props}
    >
      <IntroCard
        icon="ticket-outline"
        title={t('members.join.introTitle')}
        message={t('members.join.introMessage')}
      />
      <TextField
        control={form.control}
        name="code"
        label={t('members.issued.code')}
        placeholder={t('members.join.codePlaceholder')}
        hint={t('members.join.codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
