import {
  extractTable,
  formatCell,
  HEADER_SEARCH_ROW_COUNT,
  type Sheet,
  suggestSettings,
} from '@aboio/domain/herdImport';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui';

import { formatSamples } from '../labels';
import type { ImportSource } from '../services/importSheet';
import { OptionRow } from './OptionRow';

interface SheetOptionsProps {
  sheets: Sheet[];
  source: ImportSource;
  onChange: (source: ImportSource) => void;
}

export function SheetOptions({ sheets, source, onChange }: SheetOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { sheet, settings } = source;
  const rowCount = extractTable(sheet, settings.headerLineNumber).rows.length;
  const headerOptions = sheet.rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ lineNumber, cells }) => ({
      value: lineNumber,
      label: t('herdImport.line', { lineNumber }),
      description: formatSamples(cells.map(formatCell)),
    }));

  function selectSheet(sheetIndex: number): void {
    const selectedSheet = sheets[sheetIndex] ?? sheet;
    onChange({ sheet: selectedSheet, settings: suggestSettings(selectedSheet) });
  }

  return (
    <RowGroup>
      {sheets.length > 1 && (
        <OptionRow
          label={t('herdImport.columns.sheet')}
          description={t('herdImport.rowCount', { count: rowCount })}
          hint={t('herdImport.columns.sheetHint')}
          options={sheets.map(({ name }, index) => ({ value: index, label: name }))}
          value={sheets.indexOf(sheet)}
          onSelect={selectSheet}
        />
      )}
      <OptionRow
        label={t('herdImport.columns.headerLine')}
        options={[{ value: null, label: t('herdImport.columns.noHeader') }, ...headerOptions]}
        value={settings.headerLineNumber}
        onSelect={(headerLineNumber) =>
          onChange({ sheet, settings: suggestSettings(sheet, { headerLineNumber }) })
        }
      />
    </RowGroup>
  );
}
