import type { Instant } from '@aboio/domain/calendar';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailRow, IconTile, Notice, ProgressBar, RowGroup, Text } from '@/components/ui';
import { formatDateTime, translateErrorCode } from '@/i18n';
import { SYNC_CONDITION_ICONS } from '@/navigation/SyncBadge';
import type { SyncCondition } from '@/session/syncCondition';
import { useActiveFarm, useSyncCondition, useSyncStatus } from '@/store';
import type { Tone } from '@/theme';

const TONES: Record<SyncCondition, Tone> = {
  failed: 'error',
  offline: 'neutral',
  interrupted: 'warning',
  pending: 'info',
  downloading: 'info',
  synced: 'success',
};

export function SyncSummaryCard({ lastSyncedAt }: { lastSyncedAt: Instant | null }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useActiveFarm();
  const { pull, errorCodes } = useSyncStatus();
  const condition = useSyncCondition();
  const refusalCodes = uniq(Object.values(errorCodes)).filter((code) => code !== 'no_connection');

  return (
    <>
      <RowGroup>
        <View className="gap-4 py-4">
          <View className="flex-row items-center gap-4">
            <IconTile icon={SYNC_CONDITION_ICONS[condition]} tone={TONES[condition]} size={56} />
            <View className="flex-1">
              <Text role="heading" variant="heading">
                {t(`sync.conditions.${condition}.title`)}
              </Text>
              <Text variant="helper" color="secondary">
                {t(`sync.conditions.${condition}.message`)}
              </Text>
            </View>
          </View>
          {pull && (
            <ProgressBar
              progress={pull.progress}
              accessibilityLabel={t('sync.download.progress')}
            />
          )}
        </View>
        <DetailRow label={t('sync.lastSync')} value={formatDateTime(lastSyncedAt, timeZone)} />
      </RowGroup>
      {refusalCodes.map((code) => (
        <Notice key={code} tone="warning" message={translateErrorCode(code)} />
      ))}
    </>
  );
}
