import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeaderPill, type IconName } from '@/components/ui';
import { formatCount, joinDetails, t } from '@/i18n';
import type { UnsentCounts } from '@/session/sessionSnapshot';
import type { SyncCondition } from '@/session/syncCondition';
import { useSyncCondition, useSyncStatus, useUnsentCounts } from '@/store';

import { useAppNavigation } from './routes';

export const SYNC_CONDITION_ICONS: Record<SyncCondition, IconName> = {
  failed: 'alert-circle-outline',
  offline: 'cloud-offline-outline',
  interrupted: 'warning-outline',
  pending: 'cloud-upload-outline',
  downloading: 'cloud-download-outline',
  synced: 'cloud-done-outline',
};

function getBadgeLabel(
  condition: SyncCondition,
  { pendingCount, failedCount }: UnsentCounts,
): string {
  switch (condition) {
    case 'failed':
      return t('sync.badge.failed', { count: failedCount });
    case 'pending':
      return t('sync.badge.pending', { count: pendingCount });
    default:
      return joinDetails(
        t(`sync.badge.${condition}`),
        pendingCount > 0 && formatCount(pendingCount),
      );
  }
}

export function SyncBadge(): ReactNode {
  const navigation = useAppNavigation();
  const { isSyncing } = useSyncStatus();
  const condition = useSyncCondition();
  const label = getBadgeLabel(condition, useUnsentCounts());

  return (
    <View testID="sync-badge" aria-busy={isSyncing}>
      <HeaderPill
        label={label}
        icon={SYNC_CONDITION_ICONS[condition]}
        isHighlighted={condition === 'failed' || condition === 'interrupted'}
        accessibilityLabel={t('sync.badge.label', { status: label })}
        onPress={() => navigation.navigate('SyncStatus')}
      />
    </View>
  );
}
