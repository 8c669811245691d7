import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, Screen, ScreenHeader } from '@/components/ui';
import { translateErrorCode } from '@/i18n';
import { useRouteParams } from '@/navigation/routes';
import { useContributions } from '@/registry/useContributions';
import { useActiveFarm } from '@/store';

import { ReportView } from '../components/ReportView';
import { canViewReportGroup, getReportDefinition } from '../services/catalog';

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const { reportId, selection } = useRouteParams('Report');
  const { permissions } = useActiveFarm();
  const definition = getReportDefinition(useContributions('reports'), reportId);

  // A sync can withdraw the finance permission while one of its reports is open.
  if (!canViewReportGroup(permissions, definition.group)) {
    return (
      <Screen>
        <ScreenHeader title={definition.texts.title} />
        <EmptyView
          icon="lock-closed-outline"
          title={t('reports.forbiddenTitle')}
          message={translateErrorCode('forbidden')}
        />
      </Screen>
    );
  }
  return <ReportView definition={definition} initialSelection={selection} />;
}
