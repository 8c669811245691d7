import {
  changeImportKind,
  extractTable,
  findSecondTable,
  findUnmappedStatusHeader,
  IMPORT_KINDS,
  type ImportSettings,
} from '@aboio/domain/herdImport';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, Notice, ScrollBody, SegmentedControl } from '@/components/ui';
import { getErrorCode, translateError } from '@/i18n';

import type { ImportSource } from '../services/importSheet';
import type { Workbook } from '../services/readWorkbook';
import { ColumnList } from './ColumnList';
import { DefaultValues } from './DefaultValues';
import { SheetOptions } from './SheetOptions';
import { StepHeader } from './StepHeader';

interface ColumnsStepProps {
  workbook: Workbook;
  source: ImportSource;
  /** Why the sheet cannot be read with the current settings. */
  error: unknown;
  onChange: (source: ImportSource) => void;
  onSubmit: (source: ImportSource) => Promise<unknown>;
}

export function ColumnsStep({
  workbook,
  source,
  error,
  onChange,
  onSubmit,
}: ColumnsStepProps): ReactNode {
  const { t } = useTranslation();
  const { sheet, settings } = source;
  const { headerLineNumber } = settings;
  const table = useMemo(() => extractTable(sheet, headerLineNumber), [sheet, headerLineNumber]);
  const statusHeader = findUnmappedStatusHeader(table, settings);
  const secondTable = findSecondTable(table, settings);

  function changeSettings(changedSettings: ImportSettings): void {
    onChange({ sheet, settings: changedSettings });
  }

  const monthFirstAction = {
    label: t('herdImport.columns.readMonthFirst'),
    onPress: () => onSubmit({ sheet, settings: { ...settings, dateOrder: 'monthFirst' } }),
  };

  return (
    <>
      <StepHeader step={2} title={t('herdImport.columns.title')} fileName={workbook.fileName} />
      <ScrollBody>
        <SegmentedControl
          surface="page"
          options={IMPORT_KINDS.map((kind) => ({
            value: kind,
            label: t(`herdImport.kinds.${kind}`),
          }))}
          value={settings.kind}
          onChange={(kind) => changeSettings(changeImportKind(sheet, settings, kind))}
        />
        <SheetOptions sheets={workbook.sheets} source={source} onChange={onChange} />
        {statusHeader !== undefined && (
          <Notice
            tone="warning"
            message={t('herdImport.columns.unmappedStatus', { column: statusHeader })}
          />
        )}
        {secondTable && (
          <Notice tone="warning" message={t('herdImport.columns.secondTable', secondTable)} />
        )}
        <ColumnList table={table} settings={settings} onChange={changeSettings} />
        <DefaultValues settings={settings} onChange={changeSettings} />
      </ScrollBody>
      <ActionBar>
        {error !== undefined && (
          <Notice
            tone="error"
            message={translateError(error)}
            action={
              getErrorCode(error) === 'import_dates_month_first' ? monthFirstAction : undefined
            }
          />
        )}
        <Button label={t('herdImport.columns.next')} onPress={() => onSubmit(source)} />
      </ActionBar>
    </>
  );
}
