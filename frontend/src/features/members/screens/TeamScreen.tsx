import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  EmptyView,
  ListSkeleton,
  QueryErrorView,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionLabel,
} from '@/components/ui';
import { getErrorCode } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarm, useActiveFarmId, useCanEdit } from '@/store';

import { InviteRow } from '../components/InviteRow';
import { MemberRow } from '../components/MemberRow';
import { useGetTeamQuery } from '../store/teamApi';

function TeamErrorView({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  if (getErrorCode(error) !== 'no_connection') {
    return <QueryErrorView error={error} onRetry={onRetry} />;
  }
  return (
    <ScrollBody>
      <EmptyView
        icon="cloud-offline-outline"
        title={t('members.offlineTitle')}
        message={t('members.offlineMessage')}
      >
        <Button
          variant="outline"
          icon="refresh"
          label={t('common.actions.retry')}
          onPress={onRetry}
        />
      </EmptyView>
    </ScrollBody>
  );
}

function TeamBody(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farmId = useActiveFarmId();
  const canInvite = useCanEdit('members');
  const {
    currentData: team,
    error,
    refetch,
  } = useGetTeamQuery({ farmId }, { refetchOnMountOrArgChange: true });

  if (error) return <TeamErrorView error={error} onRetry={refetch} />;
  if (!team) return <ListSkeleton rowCount={3} />;

  const { members, invites } = team;
  return (
    <>
      <ScrollBody onRefresh={refetch}>
        <SectionLabel
          title={t('members.team')}
          detail={t('members.memberCount', { count: members.length })}
        />
        <RowGroup>
          {members.map((member) => (
            <MemberRow key={member.userId} member={member} />
          ))}
        </RowGroup>
        {invites.length > 0 && <SectionLabel title={t('members.pendingInvites')} />}
        <RowGroup>
          {invites.map((invite) => (
            <InviteRow key={invite.id} invite={invite} />
          ))}
        </RowGroup>
        {members.length === 1 && invites.length === 0 && (
          <EmptyView
            icon="people-outline"
            title={t('members.emptyTitle')}
            message={t('members.emptyMessage')}
          />
        )}
      </ScrollBody>
      {canInvite && (
        <ActionBar>
          <Button
            icon="person-add-outline"
            label={t('members.invite.action')}
            onPress={() => navigation.navigate('NewInvite')}
          />
        </ActionBar>
      )}
    </>
  );
}

export function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const farm = useActiveFarm();
  return (
    <Screen>
      <ScreenHeader title={t('members.title')} subtitle={farm.name} />
      <TeamBody />
    </Screen>
  );
}
