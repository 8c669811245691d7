import { canManageMember } from '@aboio/domain/members';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useAccount, useActiveFarm, useCanEdit } from '@/store';

import { MemberForm } from '../components/MemberForm';
import { MemberSummary } from '../components/MemberSummary';
import { RemoveMemberButton } from '../components/RemoveMemberButton';

export function MemberScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useRouteParams('Member');
  const actor = { userId: useAccount().user.id, permissions: useActiveFarm().permissions };
  const isWritable = useCanEdit('members');
  const [isRemoved, setIsRemoved] = useState(false);

  // The form unmounts first, so that its discard guard does not ask about a removed member.
  useEffect(() => {
    if (isRemoved) {
      navigation.goBack();
    }
  }, [isRemoved, navigation]);

  if (isRemoved) {
    return <MemberSummary member={member} />;
  }
  if (!canManageMember(actor, member)) {
    return (
      <MemberSummary member={member}>
        <Notice
          message={t(
            member.role === 'owner' ? 'members.member.ownerNote' : 'members.member.fixedNote',
          )}
        />
      </MemberSummary>
    );
  }
  const MemberView = isWritable ? MemberForm : MemberSummary;
  return (
    <MemberView member={member}>
      <RemoveMemberButton member={member} onRemoved={() => setIsRemoved(true)} />
    </MemberView>
  );
}
