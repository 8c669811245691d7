import { countOutcomes, type ImportPlan } from '@aboio/domain/herdImport';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, Button, CardList, DetailRow, IconTile, RowGroup, Text } from '@/components/ui';
import { formatCount } from '@/i18n';
import { usePlatformServices } from '@/platform/PlatformContext';

import { formatImportedCount, NEW_ROW_KEYS } from '../labels';
import type { ImportSource } from '../services/importSheet';
import { buildRejectedRowsFile } from '../services/outputFiles';
import { OutcomeTiles } from './OutcomeTiles';
import { PlannedRowItem } from './PlannedRowItem';
import { StepHeader } from './StepHeader';

interface ResultStepProps {
  fileName: string;
  source: ImportSource;
  plan: ImportPlan;
  /** Absent when the workbook has one sheet. */
  onImportAnotherSheet?: () => void;
}

export function ResultStep({
  fileName,
  source,
  plan,
  onImportAnotherSheet,
}: ResultStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = usePlatformServices();
  const { kind } = source.settings;
  const counts = countOutcomes(plan);
  const registerTotals = [
    { label: t('herdImport.result.weighings'), count: counts.weighings },
    { label: t('herdImport.result.unchanged'), count: counts.unchanged },
    ...NEW_ROW_KEYS.map((key) => ({
      label: t(`herdImport.newRowLabels.${key}`),
      count: plan[key].length,
    })),
  ].filter(({ count }) => kind === 'animals' && count > 0);

  const header = (
    <>
      <View className="items-center gap-1 px-4 py-2">
        <IconTile icon="checkmark-circle" size={64} />
        <Text role="heading" variant="title" className="mt-2 text-center">
          {t('herdImport.result.heading')}
        </Text>
        <Text variant="helper" color="secondary" className="text-center">
          {t('herdImport.result.message', { records: formatImportedCount(kind, counts) })}
        </Text>
      </View>
      <OutcomeTiles kind={kind} counts={counts} />
      {counts.rejected > 0 && (
        <Button
          variant="outline"
          icon="share-outline"
          label={t('herdImport.result.exportRejected')}
          onPress={async () => files.shareFile(await buildRejectedRowsFile(source, plan))}
        />
      )}
    </>
  );
  const footer = registerTotals.length > 0 && (
    <RowGroup>
      {registerTotals.map(({ label, count }) => (
        <DetailRow key={label} label={label} value={formatCount(count)} />
      ))}
    </RowGroup>
  );

  return (
    <>
      <StepHeader step={4} title={t('herdImport.result.title')} fileName={fileName} />
      <CardList
        items={plan.rows.filter((row) => row.outcome === 'rejected')}
        getKey={(row) => String(row.lineNumber)}
        getSection={() => ({ title: t('herdImport.result.rejectedRows'), color: 'danger' })}
        renderItem={(row) => <PlannedRowItem row={row} kind={kind} />}
        header={header}
        footer={footer}
      />
      <ActionBar>
        {onImportAnotherSheet && (
          <Button
            variant="outline"
            label={t('herdImport.result.importAnotherSheet')}
            onPress={onImportAnotherSheet}
          />
        )}
        <Button label={t('herdImport.result.finish')} onPress={() => navigation.goBack()} />
      </ActionBar>
    </>
  );
}
