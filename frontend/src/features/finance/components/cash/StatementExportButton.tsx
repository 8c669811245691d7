import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useCanView } from '@/store';

import type { StatementFilter } from '../../repositories/statementRepository';

/** Opens the same statement as a report, since taking data out of the app needs that permission. */
export function StatementExportButton(filter: StatementFilter): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canViewReports = useCanView('reports');
  if (!canViewReports) {
    return null;
  }
  return (
    <Button
      variant="outline"
      icon="share-outline"
      label={t('finance.statement.export')}
      className="mt-1"
      onPress={() => navigation.navigate('Report', { reportId: 'statement', selection: filter })}
    />
  );
}
