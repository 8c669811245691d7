import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  ListSkeleton,
  QueryErrorView,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components/ui';
import { useContributions } from '@/registry/useContributions';
import { useActiveFarm, useActiveFarmId, useSyncNow, useSyncStatus } from '@/store';

import { ConflictSection } from '../components/ConflictSection';
import { FailedSection } from '../components/FailedSection';
import { PendingSection } from '../components/PendingSection';
import { SyncSummaryCard } from '../components/SyncSummaryCard';
import { useGetSyncDetailsQuery } from '../store/syncApi';

function SyncStatusBody(): ReactNode {
  const farmId = useActiveFarmId();
  const syncNow = useSyncNow();
  const sections = useContributions('syncStatusSections');
  const { currentData: details, error, refetch } = useGetSyncDetailsQuery({ farmId });

  if (error) return <QueryErrorView error={error} onRetry={refetch} />;
  if (!details) return <ListSkeleton rowCount={3} />;
  return (
    <ScrollBody onRefresh={syncNow}>
      <SyncSummaryCard lastSyncedAt={details.lastSyncedAt} />
      <FailedSection changes={details.failedChanges} />
      <ConflictSection {...details.conflicts} />
      <PendingSection changes={details.pendingChanges} pendingCount={details.pendingChangeCount} />
      {sections.map((Section, index) => (
        <Section key={index} />
      ))}
    </ScrollBody>
  );
}

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const farm = useActiveFarm();
  const { isSyncing } = useSyncStatus();
  const syncNow = useSyncNow();

  return (
    <Screen>
      <ScreenHeader title={t('sync.title')} subtitle={farm.name} />
      <SyncStatusBody />
      <ActionBar>
        <Button
          icon="sync-outline"
          label={t('sync.syncNow')}
          isBusy={isSyncing}
          onPress={syncNow}
        />
      </ActionBar>
    </Screen>
  );
}
