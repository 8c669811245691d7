import { type Grant, grantSchema, type Member } from '@aboio/domain/members';
import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren, ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, useToast } from '@/components/ui';
import { PersonCard } from '@/features/auth/components/PersonCard';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { useUpdateMemberMutation } from '../store/teamApi';
import { GrantFields } from './GrantFields';
import { LastSyncText } from './LastSyncText';

export function MemberForm({ member, children }: PropsWithChildren<{ member: Member }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const farmId = useActiveFarmId();
  const [updateMember] = useUpdateMemberMutation();
  const form = useForm({
    resolver: zodResolver(grantSchema),
    defaultValues: grantSchema.parse(member),
  });

  async function saveGrant(grant: Grant): Promise<void> {
    await updateMember({ farmId, memberId: member.userId, ...grant }).unwrap();
    showToast({ message: t('members.member.saved') });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('members.member.title')}
      submitLabel={t('members.member.save')}
      onSubmit={saveGrant}
    >
      <PersonCard name={member.name} email={member.email}>
        <LastSyncText member={member} />
      </PersonCard>
      <FormProvider {...form}>
        <GrantFields />
      </FormProvider>
      {children}
    </FormScreen>
  );
}
