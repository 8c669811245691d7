import { type ImportPlan, type ImportSettings, setCategoryAlias } from '@aboio/domain/herdImport';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CATEGORY_OPTIONS,
  describeCategoryAlias,
  describeDefaultCategory,
  formatSamples,
} from '../labels';
import { QuestionNotice } from './QuestionNotice';

interface CategoryNoticesProps {
  plan: ImportPlan;
  settings: ImportSettings;
  onChange: (settings: ImportSettings) => unknown;
}

/** Asks for the category of the rows that have none, and for one unknown category at a time. */
export function CategoryNotices({ plan, settings, onChange }: CategoryNoticesProps): ReactNode {
  const { t } = useTranslation();
  const rejectedRows = plan.rows.filter((row) => row.outcome === 'rejected');
  const unknownRow = rejectedRows.find(({ errorCode }) => errorCode === 'category_unknown');
  const unknownText = String(unknownRow?.parameters.value ?? '');
  const value = formatSamples([unknownText]);
  return (
    <>
      {rejectedRows.some(({ errorCode }) => errorCode === 'category_missing') && (
        <QuestionNotice
          tone="warning"
          message={t('herdImport.preview.categoryMissing')}
          actionLabel={t('herdImport.preview.chooseCategory')}
          sheetTitle={t('herdImport.defaults.category')}
          sheetHint={describeDefaultCategory(settings)}
          options={CATEGORY_OPTIONS}
          onSelect={(defaultCategory) => onChange({ ...settings, defaultCategory })}
        />
      )}
      {unknownRow && (
        <QuestionNotice
          tone="warning"
          message={t('herdImport.categoryAlias.message', { value })}
          actionLabel={t('herdImport.categoryAlias.action')}
          sheetTitle={t('herdImport.categoryAlias.title', { value })}
          sheetHint={describeCategoryAlias(settings)}
          options={CATEGORY_OPTIONS}
          onSelect={(term) => onChange(setCategoryAlias(settings, unknownText, term))}
        />
      )}
    </>
  );
}
