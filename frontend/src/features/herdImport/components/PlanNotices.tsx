import {
  changeImportKind,
  extractTable,
  findAmbiguousDate,
  IMPORT_WARNINGS,
  type ImportPlan,
  type ImportSettings,
} from '@aboio/domain/herdImport';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';

import { formatList } from '../labels';
import type { ImportSource } from '../services/importSheet';
import { CategoryNotices } from './CategoryNotices';
import { SummaryNotice } from './SummaryNotice';

export interface PlanNoticesProps {
  source: ImportSource;
  plan: ImportPlan;
  /** Returns to the columns step. */
  onEdit: (source: ImportSource) => void;
  onPreview: (source: ImportSource) => Promise<unknown>;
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

  function previewSettings(changedSettings: ImportSettings): Promise<unknown> {
    return onPreview({ sheet, settings: changedSettings });
  }

  return (
    <>
      <CategoryNotices plan={plan} settings={settings} onChange={previewSettings} />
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
      {IMPORT_WARNINGS.filter((key) => plan.warnings[key].length > 0).map((key) => (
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
      <SummaryNotice plan={plan} settings={settings} onChange={previewSettings} />
    </>
  );
}
