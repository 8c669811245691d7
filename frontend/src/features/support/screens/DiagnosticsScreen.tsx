import { STATES } from '@aboio/domain/farms';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import {
  ActionBar,
  Button,
  DetailRow,
  Notice,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatCount, formatDateTime, translateErrorCode } from '@/i18n';
import { usePlatformServices } from '@/platform/PlatformContext';
import { useAppSelector, useFarms, useSyncStatus, useUnsentCounts } from '@/store';
import { selectLockState } from '@/store/sessionSlice';

/** Returns versions, counts and flags only, so the result identifies no farm and no person. */
function useDiagnostics(): { label: string; value: string }[] {
  const { t } = useTranslation();
  const { config } = usePlatformServices();
  const now = useNow();
  const farms = useFarms();
  const { isOnline, errorCodes } = useSyncStatus();
  const { pendingCount, failedCount } = useUnsentCounts();
  const isLockEnabled = useAppSelector(selectLockState) !== 'disabled';
  const syncErrors = uniq(Object.values(errorCodes)).map((code) => translateErrorCode(code));

  const entries = [
    ['version', config.version],
    ['system', `${Platform.OS} ${Platform.Version}`],
    ['deviceTime', formatDateTime(now.toISOString(), STATES.DF.timeZone)],
    ['isOnline', t(isOnline ? 'common.yes' : 'common.no')],
    ['pendingCount', formatCount(pendingCount)],
    ['failedCount', formatCount(failedCount)],
    ['syncErrors', syncErrors.join(' ') || t('support.diagnostics.noErrors')],
    ['farmCount', formatCount(farms.length)],
    ['incompleteFarmCount', formatCount(farms.filter((farm) => !farm.isDownloaded).length)],
    [
      'uncoveredFarmCount',
      formatCount(farms.filter((farm) => farm.access.level !== 'full').length),
    ],
    ['isLockEnabled', t(isLockEnabled ? 'common.yes' : 'common.no')],
  ] as const;
  return entries.map(([name, value]) => ({ label: t(`support.diagnostics.${name}`), value }));
}

export function DiagnosticsScreen(): ReactNode {
  const { t } = useTranslation();
  const { systemLinks } = usePlatformServices();
  const diagnostics = useDiagnostics();
  const report = diagnostics.map(({ label, value }) => `${label}: ${value}`).join('\n');

  return (
    <Screen>
      <ScreenHeader title={t('support.diagnostics.title')} />
      <ScrollBody>
        <Notice icon="shield-checkmark-outline" message={t('support.diagnostics.note')} />
        <RowGroup>
          {diagnostics.map((entry) => (
            <DetailRow key={entry.label} {...entry} />
          ))}
        </RowGroup>
      </ScrollBody>
      <ActionBar>
        <Button
          icon="share-social-outline"
          label={t('support.diagnostics.share')}
          onPress={() => systemLinks.shareText(report)}
        />
      </ActionBar>
    </Screen>
  );
}
