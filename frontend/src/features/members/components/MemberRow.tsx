import type { Member } from '@aboio/domain/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { Avatar } from '@/features/auth/components/Avatar';
import { joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useAccount } from '@/store';

import { LastSyncText } from './LastSyncText';

export function MemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSelf = useAccount().user.id === member.userId;
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={joinDetails(t(`common.roles.${member.role}`), isSelf && t('members.self'))}
      onPress={() => navigation.navigate('Member', { member })}
    >
      {!isSelf && <LastSyncText member={member} />}
    </ListRow>
  );
}
