import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../content/Notice';

export function SectionErrorNotice({ onRetry }: { onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      message={t('common.states.errorTitle')}
      action={{ label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}
