import { RuleError } from '@aboio/domain/errors';
import type { Member } from '@aboio/domain/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useConfirm, useToast } from '@/components/ui';
import { formatDateTime, formatRelativeTime } from '@/i18n';
import { useActiveFarm } from '@/store';

import { useLazyGetTeamQuery, useRemoveMemberMutation } from '../store/teamApi';

interface RemoveMemberButtonProps {
  member: Member;
  onRemoved: () => void;
}

export function RemoveMemberButton({ member, onRemoved }: RemoveMemberButtonProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { id: farmId, timeZone } = useActiveFarm();
  const [getTeam] = useLazyGetTeamQuery();
  const [removeMember] = useRemoveMemberMutation();
  const { name, userId: memberId } = member;

  /** Asks the server again, because the user may have been waiting for this member to sync. */
  async function describeLastSync(): Promise<string> {
    const { members } = await getTeam({ farmId }).unwrap();
    const currentMember = members.find(({ userId }) => userId === memberId);
    if (!currentMember) {
      throw new RuleError('member_not_found', { memberId });
    }
    const { lastSyncedAt } = currentMember;
    if (lastSyncedAt === null) {
      return t('members.member.noSync');
    }
    return t('members.member.lastSync', {
      time: formatRelativeTime(lastSyncedAt, new Date()),
      dateTime: formatDateTime(lastSyncedAt, timeZone),
    });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('members.member.removeTitle', { name }),
      message: t('members.member.removeMessage', { lastSync: await describeLastSync() }),
      confirmLabel: t('members.member.confirmRemove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeMember({ farmId, memberId }).unwrap();
      showToast({ message: t('members.member.removed', { name }) });
      onRemoved();
    }
  }

  return (
    <Button
      variant="dangerOutline"
      icon="person-remove-outline"
      label={t('members.member.remove')}
      onPress={confirmRemoval}
    />
  );
}
