import type { Member } from '@aboio/domain/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatRelativeTime } from '@/i18n';

export function LastSyncText({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { lastSyncedAt } = member;
  return (
    <Text variant="caption" color={lastSyncedAt ? 'brand' : 'warning'}>
      {lastSyncedAt
        ? t('members.synced', { time: formatRelativeTime(lastSyncedAt, now) })
        : t('members.neverSynced')}
    </Text>
  );
}
