import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyView,
  ProgressBar,
  Screen,
  ScrollBody,
  Text,
  TitleHeader,
} from '@/components/ui';
import { formatPercent, translateErrorCode } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarm, useSyncNow, useSyncStatus } from '@/store';

/** Shown in place of the tabs until the farm's first pull has finished. */
export function FarmDownloadScreen({ onSkip }: { onSkip: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farm = useActiveFarm();
  const { pull, errorCodes } = useSyncStatus();
  const syncNow = useSyncNow();
  const progress = pull?.farmId === farm.id ? pull.progress : 0;
  const errorCode = pull ? undefined : errorCodes[farm.id];

  return (
    <Screen>
      <TitleHeader
        title={farm.name}
        caption={t('farms.location', { city: farm.city, state: farm.state })}
      />
      <ScrollBody>
        {errorCode === undefined ? (
          <EmptyView
            icon="cloud-download-outline"
            title={t('sync.download.title')}
            message={t('sync.download.message')}
          >
            <ProgressBar progress={progress} accessibilityLabel={t('sync.download.progress')} />
            <Text variant="label" color="secondary" isTabular className="text-center">
              {formatPercent(progress * 100, 0)}
            </Text>
          </EmptyView>
        ) : (
          <EmptyView
            icon="cloud-offline-outline"
            title={t('sync.download.stoppedTitle')}
            message={translateErrorCode(errorCode)}
          >
            <Button icon="refresh" label={t('common.actions.retry')} onPress={syncNow} />
            <Button variant="outline" label={t('sync.download.skip')} onPress={onSkip} />
          </EmptyView>
        )}
        <Button
          variant="ghost"
          label={t('farms.switch')}
          onPress={() => navigation.navigate('FarmPicker')}
        />
      </ScrollBody>
    </Screen>
  );
}
