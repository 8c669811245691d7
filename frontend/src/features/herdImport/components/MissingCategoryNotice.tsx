import type { ImportSettings } from '@aboio/domain/herdImport';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, OptionSheet } from '@/components/ui';

import { CATEGORY_OPTIONS, describeDefaultCategory } from '../labels';

interface MissingCategoryNoticeProps {
  settings: ImportSettings;
  onChange: (settings: ImportSettings) => unknown;
}

export function MissingCategoryNotice({
  settings,
  onChange,
}: MissingCategoryNoticeProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        message={t('herdImport.preview.categoryMissing')}
        action={{ label: t('herdImport.preview.chooseCategory'), onPress: () => setIsOpen(true) }}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('herdImport.defaults.category')}
        subtitle={describeDefaultCategory(settings)}
        options={CATEGORY_OPTIONS}
        onSelect={(defaultCategory) => onChange({ ...settings, defaultCategory })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
