import { DEFAULT_PERMISSIONS } from '@aboio/domain/access';
import {
  clampPermissions,
  type CreateInviteRequest,
  createInviteRequestSchema,
} from '@aboio/domain/members';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui';
import { EmailField } from '@/features/auth/components/EmailField';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarm } from '@/store';

import { GrantFields } from '../components/GrantFields';
import { useCreateInviteMutation } from '../store/teamApi';

export function NewInviteScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farm = useActiveFarm();
  const [createInvite] = useCreateInviteMutation();
  const form = useForm<CreateInviteRequest>({
    resolver: zodResolver(createInviteRequestSchema),
    defaultValues: {
      email: '',
      role: 'field',
      permissions: clampPermissions(farm.permissions, DEFAULT_PERMISSIONS.field),
    },
  });

  async function sendInvite(request: CreateInviteRequest): Promise<void> {
    const invite = await createInvite({ farmId: farm.id, ...request }).unwrap();
    navigation.replace('IssuedInvite', { invite });
  }

  return (
    <FormScreen
      form={form}
      title={t('members.invite.title')}
      subtitle={farm.name}
      submitLabel={t('members.invite.submit')}
      onSubmit={sendInvite}
      errorFields={{ already_member: 'email' }}
    >
      <EmailField
        control={form.control}
        name="email"
        placeholder={t('members.invite.emailPlaceholder')}
        hint={t('members.invite.emailHint')}
        autoComplete="off"
      />
      <FormProvider {...form}>
        <GrantFields />
      </FormProvider>
    </FormScreen>
  );
}
