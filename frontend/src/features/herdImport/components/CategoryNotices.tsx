import {
  addCategoryAlias,
  type CategoryTerm,
  type ImportPlan,
  type ImportSettings,
} from '@aboio/domain/herdImport';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, OptionSheet } from '@/components/ui';

import { CATEGORY_OPTIONS, describeDefaultCategory, formatSamples } from '../labels';

interface CategoryQuestionProps {
  message: string;
  actionLabel: string;
  sheetTitle: string;
  sheetHint: string;
  onSelect: (term: CategoryTerm) => void;
}

function CategoryQuestion({
  message,
  actionLabel,
  sheetTitle,
  sheetHint,
  onSelect,
}: CategoryQuestionProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        message={message}
        action={{ label: actionLabel, onPress: () => setIsOpen(true) }}
      />
      <OptionSheet
        isOpen={isOpen}
        title={sheetTitle}
        subtitle={sheetHint}
        options={CATEGORY_OPTIONS}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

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
  const hintKey = settings.columnFields.includes('sex') ? 'bySexHint' : 'hint';
  return (
    <>
      {rejectedRows.some(({ errorCode }) => errorCode === 'category_missing') && (
        <CategoryQuestion
          message={t('herdImport.preview.categoryMissing')}
          actionLabel={t('herdImport.preview.chooseCategory')}
          sheetTitle={t('herdImport.defaults.category')}
          sheetHint={describeDefaultCategory(settings)}
          onSelect={(defaultCategory) => onChange({ ...settings, defaultCategory })}
        />
      )}
      {unknownRow && (
        <CategoryQuestion
          message={t('herdImport.categoryAlias.message', { value })}
          actionLabel={t('herdImport.categoryAlias.action')}
          sheetTitle={t('herdImport.categoryAlias.title', { value })}
          sheetHint={t(`herdImport.categoryAlias.${hintKey}`)}
          onSelect={(term) => onChange(addCategoryAlias(settings, unknownText, term))}
        />
      )}
    </>
  );
}
