import { MAX_IMPORT_ROW_COUNT } from '@aboio/domain/herdImport';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, Button, ListRow, Notice, RowGroup, ScrollBody, Text } from '@/components/ui';
import { translateError, translateErrorCode } from '@/i18n';
import { usePlatformServices } from '@/platform/PlatformContext';
import { useCanEdit } from '@/store';

import { buildTemplateFile } from '../services/outputFiles';
import { MAX_FILE_MEGABYTES, readWorkbook, type Workbook } from '../services/readWorkbook';
import { SheetIllustration } from './SheetIllustration';
import { StepHeader } from './StepHeader';

export function FileStep({ onRead }: { onRead: (workbook: Workbook) => void }): ReactNode {
  const { t } = useTranslation();
  const { files } = usePlatformServices();
  const canImport = useCanEdit('herd');
  const [failure, setFailure] = useState<{ fileName: string; message: string } | null>(null);

  async function pickWorkbook(): Promise<void> {
    // Messaging apps save spreadsheets with arbitrary MIME types, so the picker filters none.
    const file = await files.pickFile();
    if (!file) {
      return;
    }
    try {
      onRead(await readWorkbook(file));
    } catch (error) {
      setFailure({ fileName: file.name, message: translateError(error) });
    }
  }

  return (
    <>
      <StepHeader step={1} title={t('herdImport.title')} />
      <ScrollBody>
        {!canImport && (
          <Notice tone="warning" message={translateErrorCode('subscription_read_only')} />
        )}
        {failure && (
          <Notice
            tone="error"
            title={t('herdImport.file.refused', { fileName: failure.fileName })}
            message={failure.message}
          />
        )}
        <SheetIllustration />
        <View className="gap-1">
          <Text role="heading" variant="heading">
            {t('herdImport.file.heading')}
          </Text>
          <Text variant="helper" color="secondary">
            {t('herdImport.file.message')}
          </Text>
        </View>
        <RowGroup>
          <ListRow
            icon="cow"
            title={t('herdImport.file.animalsTitle')}
            subtitle={t('herdImport.file.animalsDescription')}
          />
          <ListRow
            icon="scale"
            title={t('herdImport.file.weighingsTitle')}
            subtitle={t('herdImport.file.weighingsDescription')}
          />
        </RowGroup>
        <Text variant="caption" color="secondary" className="text-center">
          {t('herdImport.file.limits', {
            maxRowCount: MAX_IMPORT_ROW_COUNT,
            maxMegabytes: MAX_FILE_MEGABYTES,
          })}
        </Text>
      </ScrollBody>
      <ActionBar>
        <Button
          icon="folder-open-outline"
          label={t(failure ? 'herdImport.file.pickAnother' : 'herdImport.file.pick')}
          isDisabled={!canImport}
          onPress={pickWorkbook}
        />
        <Button
          variant="ghost"
          icon="download-outline"
          label={t('herdImport.file.template')}
          onPress={async () => files.shareFile(await buildTemplateFile())}
        />
      </ActionBar>
    </>
  );
}
