import {
  changeImportKind,
  countOutcomes,
  extractTable,
  findAmbiguousDate,
  type ImportPlan,
} from '@aboio/domain/herdImport';
import { compact } from 'es-toolkit';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';

import { formatList, NEW_ROW_KEYS } from '../labels';
import type { ImportSource } from '../services/importSheet';
import { CategoryNotices } from './CategoryNotices';

const WARNING_KEYS = ['sexChange', 'undatedWeight', 'largeWeightChange', 'unknownDam'] as const;

export interface PlanNoticesProps {
  source: ImportSource;
  plan: ImportPlan;
  /** Returns to the columns step. */
  onEdit: (source: ImportSource) => void;
  onPreview: (source: ImportSource) => Promise<unknown>;
}

function SummaryNotice({
  source: { settings },
  plan,
}: Pick<PlanNoticesProps, 'source' | 'plan'>): ReactNode {
  const { t } = useTranslation();
  const counts = countOutcomes(plan);
  const newRowTexts = NEW_ROW_KEYS.filter((key) => plan[key].length > 0).map((key) =>
    t(`herdImport.newRows.${key}`, {
      count: plan[key].length,
      names: formatList(plan[key].map((row) => row.name)),
    }),
  );
  const title = newRowTexts.length > 0 ? t('herdImport.preview.newRows') : undefined;
  const lines = compact([
    ...newRowTexts,
    settings.kind === 'animals' &&
      counts.unchanged > 0 &&
      t('herdImport.counts.unchanged', { count: counts.unchanged }),
    counts.weighings > 0 && t('herdImport.preview.weightUnit'),
  ]);
  return lines.length > 0 && <Notice title={title} message={lines.join('\n')} />;
}

function DateOrderNotice({
  source: { sheet, settings },
  onPreview,
}: Pick<PlanNoticesProps, 'source' | 'onPreview'>): ReactNode {
  const { t } = useTranslation();
  const ambiguousDate = useMemo(
    () => findAmbiguousDate(extractTable(sheet, settings.headerLineNumber), settings),
    [sheet, settings],
  );
  if (settings.dateOrder === 'monthFirst') {
    const onPress = (): unknown =>
      onPreview({ sheet, settings: { ...settings, dateOrder: 'dayFirst' } });
    return (
      <Notice
        message={t('herdImport.preview.monthFirst')}
        action={{ label: t('herdImport.preview.readDayFirst'), onPress }}
      />
    );
  }
  return (
    ambiguousDate && (
      <Notice
        tone="warning"
        message={t('herdImport.preview.ambiguousDate', { ...ambiguousDate })}
        action={{
          label: t('herdImport.columns.readMonthFirst'),
          onPress: () => onPreview({ sheet, settings: { ...settings, dateOrder: 'monthFirst' } }),
        }}
      />
    )
  );
}

/** What the import will do besides its rows, and the fix for errors that affect many rows. */
export function PlanNotices({ source, plan, onEdit, onPreview }: PlanNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { sheet, settings } = source;
  const hasUnknownAnimals = plan.rows.some(
    (row) => row.outcome === 'rejected' && row.errorCode === 'animal_unknown',
  );

  return (
    <>
      <CategoryNotices
        plan={plan}
        settings={settings}
        onChange={(changedSettings) => onPreview({ sheet, settings: changedSettings })}
      />
      {hasUnknownAnimals && (
        <Notice
          tone="warning"
          message={t('herdImport.preview.animalsUnknown')}
          action={{
            label: t('herdImport.preview.switchToRegister'),
            onPress: () =>
              onEdit({ sheet, settings: changeImportKind(sheet, settings, 'animals') }),
          }}
        />
      )}
      {WARNING_KEYS.filter((key) => plan.warnings[key].length > 0).map((key) => (
        <Notice
          key={key}
          tone="warning"
          message={t(`herdImport.warnings.${key}`, {
            count: plan.warnings[key].length,
            lines: formatList(plan.warnings[key]),
          })}
        />
      ))}
      <DateOrderNotice source={source} onPreview={onPreview} />
      <SummaryNotice source={source} plan={plan} />
    </>
  );
}
