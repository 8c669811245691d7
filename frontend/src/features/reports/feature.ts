import { canView } from '@aboio/domain/access';

import type { Feature } from '@/registry/feature';

import { REPORT_DEFINITIONS } from './definitions';
import type { FilterSelection } from './model';
import type { SourceFilters } from './repositories/ledgerRepository';
import { ReportCatalogScreen } from './screens/ReportCatalogScreen';
import { ReportScreen } from './screens/ReportScreen';
import { ReportSourcesScreen } from './screens/ReportSourcesScreen';
import { canViewReportGroup } from './services/catalog';

declare module '@/navigation/routes' {
  interface RouteParams {
    Report: { reportId: string; selection?: Partial<FilterSelection> };
    ReportSources: SourceFilters;
  }
}

export const reportsFeature: Feature = {
  tabs: [{ name: 'Reports', component: ReportCatalogScreen }],
  screens: [
    {
      name: 'Report',
      component: ReportScreen,
      isAllowed: (permissions) => canView(permissions, 'reports'),
    },
    {
      name: 'ReportSources',
      component: ReportSourcesScreen,
      isAllowed: (permissions) => canViewReportGroup(permissions, 'finance'),
    },
  ],
  reports: REPORT_DEFINITIONS,
};
