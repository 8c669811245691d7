import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, RowGroup, SectionLabel, Text, useConfirm } from '@/components/ui';
import { formatCount, translateErrorCode } from '@/i18n';
import { useUnsentCounts } from '@/store';

import type { UnsentChange } from '../services/describeOutbox';
import {
  useDiscardFailedChangeMutation,
  useLazyCountDependentChangesQuery,
  useRetryFailedChangesMutation,
} from '../store/syncApi';
import { ChangeRow } from './ChangeRow';

function FailedChangeCard({ change }: { change: UnsentChange }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [retryChanges] = useRetryFailedChangesMutation();
  const [discardChange] = useDiscardFailedChangeMutation();
  const [countDependentChanges] = useLazyCountDependentChangesQuery();
  const args = { farmId: change.farmId, operationGroupId: change.operationGroupId };

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sync.failed.discardTitle'),
      message: t('sync.failed.discardMessage', {
        count: await countDependentChanges(args).unwrap(),
      }),
      confirmLabel: t('sync.failed.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardChange(args).unwrap();
    }
  }

  return (
    <RowGroup>
      <ChangeRow description={change} changedAt={change.updatedAt} tone="error" />
      <View className="gap-3 pb-4 pt-3">
        <Text variant="helper" color="danger">
          {translateErrorCode(change.errorCode ?? 'unexpected')}
        </Text>
        <View className="flex-row flex-wrap gap-3">
          <Button
            variant="dangerOutline"
            label={t('sync.failed.discard')}
            onPress={confirmDiscard}
            className="grow"
          />
          <Button
            variant="outline"
            label={t('common.actions.retry')}
            onPress={() => retryChanges(args).unwrap()}
            className="grow"
          />
        </View>
      </View>
    </RowGroup>
  );
}

export function FailedSection({ changes }: { changes: UnsentChange[] }): ReactNode {
  const { t } = useTranslation();
  const { failedCount } = useUnsentCounts();
  const [retryChanges] = useRetryFailedChangesMutation();

  async function retryAll(): Promise<void> {
    for (const farmId of uniq(changes.map((change) => change.farmId))) {
      await retryChanges({ farmId }).unwrap();
    }
  }

  if (changes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel
        title={t('sync.failed.title')}
        color="danger"
        detail={formatCount(failedCount)}
      />
      {changes.map((change) => (
        <FailedChangeCard key={change.operationGroupId} change={change} />
      ))}
      {changes.length > 1 && (
        <Button variant="ghost" label={t('sync.failed.retryAll')} onPress={retryAll} />
      )}
    </>
  );
}
