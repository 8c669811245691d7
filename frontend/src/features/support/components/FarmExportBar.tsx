import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, Button, ProgressBar, Text, useToast } from '@/components/ui';
import { formatPercent } from '@/i18n';
import { useActiveFarmId } from '@/store';

import { useShareFarmExportMutation } from '../store/supportApi';

function ExportProgress({ progress }: { progress: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2 pb-1">
      <View className="flex-row gap-3">
        <Text variant="bodyStrong" className="flex-1">
          {t('support.export.progress')}
        </Text>
        <Text variant="bodyStrong" color="brand" isTabular>
          {formatPercent(100 * progress, 0)}
        </Text>
      </View>
      <ProgressBar progress={progress} accessibilityLabel={t('support.export.progress')} />
      <Text variant="helper" color="secondary">
        {t('support.export.progressHint')}
      </Text>
    </View>
  );
}

export function FarmExportBar(): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const { showError } = useToast();
  const [shareFarmExport, { isLoading }] = useShareFarmExportMutation();
  const [progress, setProgress] = useState(0);
  const [controller, setController] = useState<AbortController>();

  // The share sheet must not open later, over another screen.
  useEffect(() => () => controller?.abort(), [controller]);

  async function startExport(): Promise<void> {
    const newController = new AbortController();
    const { signal } = newController;
    setController(newController);
    setProgress(0);
    const { error } = await shareFarmExport({ farmId, signal, onProgress: setProgress });
    if (error && !signal.aborted) {
      showError(error);
    }
  }

  // One button serves both actions, so that its guard keeps a double tap from cancelling.
  return (
    <ActionBar>
      {isLoading && <ExportProgress progress={progress} />}
      <Button
        variant={isLoading ? 'outline' : 'primary'}
        icon={isLoading ? undefined : 'share-outline'}
        label={t(isLoading ? 'common.actions.cancel' : 'support.export.submit')}
        onPress={() => (isLoading ? controller?.abort() : void startExport())}
      />
    </ActionBar>
  );
}
