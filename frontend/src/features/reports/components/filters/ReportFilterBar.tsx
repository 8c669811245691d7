import { CATEGORIES, qualifyNumericName } from '@aboio/domain/herd';
import { partition } from 'es-toolkit';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, FilterChip } from '@/components/ui';
import {
  AccountChip,
  CostCentreChip,
  type IdChipProps,
} from '@/features/finance/components/FinanceChips';
import { formatCategory } from '@/features/herd/labels';
import { useListNamedRowsQuery } from '@/features/herd/store/namesApi';
import { useActiveFarmId } from '@/store';

import type {
  FilterSelection,
  ReportDefinition,
  ReportFilterName,
  ReportFilters,
} from '../../model';
import { PeriodChip } from './PeriodChip';
import { TargetWeightChip } from './TargetWeightChip';

/** Also offers closed lots and deleted rows, last, since a past period may be about them. */
function LocationChip({
  tableName,
  ...chipProps
}: IdChipProps & { tableName: 'lots' | 'paddocks' }): ReactNode {
  const { t } = useTranslation();
  const {
    currentData: rows = [],
    error,
    refetch,
  } = useListNamedRowsQuery({
    farmId: useActiveFarmId(),
    tableName,
  });
  const label = t(`herd.named.${tableName}.label`);
  if (error) {
    return <Chip icon="refresh" label={label} onPress={refetch} />;
  }
  const options = partition(rows, (row) => row.isSelectable)
    .flat()
    .map(({ id, name, isSelectable }) => ({
      value: id,
      label: qualifyNumericName(label, name),
      description: isSelectable ? undefined : t('reports.filters.closed'),
    }));
  return (
    <FilterChip
      label={label}
      allLabel={t(`herd.named.${tableName}.all`)}
      options={options}
      {...chipProps}
    />
  );
}

interface ReportFilterBarProps {
  definition: ReportDefinition;
  selection: FilterSelection;
  period: ReportFilters['period'];
  onChange: (change: Partial<FilterSelection>) => void;
}

export function ReportFilterBar({
  definition,
  selection,
  period,
  onChange,
}: ReportFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const chips: Record<ReportFilterName, ReactNode> = {
    period: (
      <PeriodChip
        value={selection.period}
        period={period}
        includesFuture={definition.includesFuture}
        onChange={(value) => onChange({ period: value })}
      />
    ),
    lotId: (
      <LocationChip
        tableName="lots"
        value={selection.lotId}
        onChange={(lotId) => onChange({ lotId })}
      />
    ),
    paddockId: (
      <LocationChip
        tableName="paddocks"
        value={selection.paddockId}
        onChange={(paddockId) => onChange({ paddockId })}
      />
    ),
    category: (
      <FilterChip
        label={t('reports.filters.category')}
        allLabel={t('herd.list.allCategories')}
        options={CATEGORIES.map((value) => ({ value, label: formatCategory(value) }))}
        value={selection.category}
        onChange={(category) => onChange({ category })}
      />
    ),
    costCentreId: (
      <CostCentreChip
        value={selection.costCentreId}
        onChange={(costCentreId) => onChange({ costCentreId })}
      />
    ),
    accountId: (
      <AccountChip value={selection.accountId} onChange={(accountId) => onChange({ accountId })} />
    ),
    targetWeightKg: (
      <TargetWeightChip
        weightKg={selection.targetWeightKg}
        onChange={(targetWeightKg) => onChange({ targetWeightKg })}
      />
    ),
  };
  return (
    <ChipRow>
      {definition.filterNames.map((name) => (
        <Fragment key={name}>{chips[name]}</Fragment>
      ))}
    </ChipRow>
  );
}
