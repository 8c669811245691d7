import {
  assignColumnField,
  FIELDS_BY_KIND,
  formatCell,
  getColumnName,
  type ImportField,
  type ImportSettings,
  type Table,
} from '@aboio/domain/herdImport';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type Option, RowGroup, SectionLabel } from '@/components/ui';

import { formatSamples } from '../labels';
import { OptionRow } from './OptionRow';

const SAMPLED_ROW_COUNT = 50;

interface ColumnListProps {
  table: Table;
  settings: ImportSettings;
  onChange: (settings: ImportSettings) => void;
}

/** Leaves out columns that have neither a header nor a value. */
function listColumns({
  headers,
  rows,
}: Table): { index: number; header: string; samples: string }[] {
  return headers
    .map((header, index) => {
      const sampledRows = rows
        .filter((row) => (row.cells[index] ?? '') !== '')
        .slice(0, SAMPLED_ROW_COUNT);
      const samples = formatSamples(sampledRows.map((row) => formatCell(row.cells[index])));
      return { index, header, samples };
    })
    .filter(({ header, samples }) => header !== '' || samples !== '');
}

export function ColumnList({ table, settings, onChange }: ColumnListProps): ReactNode {
  const { t } = useTranslation();
  const columns = useMemo(() => listColumns(table), [table]);
  const mappedCount = settings.columnFields.filter((field) => field !== null).length;

  const fieldHints: Partial<Record<ImportField, string>> = {
    entryWeightKg: t('herdImport.columns.entryWeightHint'),
    status: t('herdImport.columns.statusHint'),
  };
  const options: Option<ImportField | null>[] = [
    { value: null, label: t('herdImport.columns.ignore') },
    ...FIELDS_BY_KIND[settings.kind].map((field) => ({
      value: field,
      label: t(`herdImport.fields.${field}`),
      description: fieldHints[field],
    })),
  ];

  return (
    <>
      <SectionLabel
        title={t('herdImport.columns.mapped')}
        detail={t('herdImport.columns.mappedCount', { mappedCount, columnCount: columns.length })}
      />
      <RowGroup>
        {columns.map(({ index, header, samples }) => (
          <OptionRow
            key={index}
            label={
              header || t('herdImport.columns.unnamed', { letters: getColumnName(table, index) })
            }
            description={samples || t('herdImport.columns.noValues')}
            options={options}
            value={settings.columnFields[index] ?? null}
            onSelect={(field) => onChange(assignColumnField(settings, index, field))}
          />
        ))}
      </RowGroup>
    </>
  );
}
