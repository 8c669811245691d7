import { canRecordFieldWork } from '@aboio/domain/access';
import { type ProductKind, treatmentTable } from '@aboio/domain/health';

import { t } from '@/i18n';
import type { Feature } from '@/registry/feature';

import { HusbandrySection } from './components/HusbandrySection';
import { LotHusbandrySection } from './components/LotHusbandrySection';
import { SessionSummaryTreatments, SessionTreatments } from './components/SessionTreatments';
import { WithdrawalNotice } from './components/WithdrawalNotice';
import { HEALTH_DESCRIBERS } from './describers';
import type { TreatmentPrefill } from './forms/treatmentForm';
import { treatmentsReport } from './reports/treatments';
import { withdrawalsReport } from './reports/withdrawals';
import { DOSE_TABLES } from './repositories/doseSql';
import { DueDoseScreen } from './screens/DueDoseScreen';
import { HealthScreen } from './screens/HealthScreen';
import { TreatmentDetailScreen } from './screens/TreatmentDetailScreen';
import { TreatmentFormScreen } from './screens/TreatmentFormScreen';
import { findSaleWarning } from './services/findSaleWarning';
import { listTreatmentEntries } from './services/listTreatmentEntries';

declare module '@/navigation/routes' {
  interface RouteParams {
    Health: undefined;
    /** `productKind` selects the first product of that kind. */
    TreatmentForm: TreatmentPrefill & { productKind?: ProductKind };
    TreatmentDetail: { treatmentId: string };
    DueDose: { doseKey: string };
  }
}

const { canRead } = treatmentTable;

export const healthFeature: Feature = {
  screens: [
    { name: 'Health', component: HealthScreen, isAllowed: canRead },
    { name: 'TreatmentForm', component: TreatmentFormScreen, isAllowed: canRecordFieldWork },
    { name: 'TreatmentDetail', component: TreatmentDetailScreen, isAllowed: canRead },
    { name: 'DueDose', component: DueDoseScreen, isAllowed: canRead },
  ],
  fieldSections: [{ order: 40, component: HusbandrySection }],
  lotDetailSections: [LotHusbandrySection],
  chuteSections: [SessionTreatments],
  weighingSessionSections: [SessionSummaryTreatments],
  animalNotices: [WithdrawalNotice],
  animalTimelineSources: [
    {
      label: t('health.title'),
      order: 12,
      tableNames: DOSE_TABLES,
      isAllowed: canRead,
      listEntries: listTreatmentEntries,
    },
  ],
  animalActions: [
    {
      label: t('health.treat'),
      icon: 'needle',
      isAllowed: (permissions, { status }) =>
        status === 'active' && canRecordFieldWork(permissions),
      getLink: ({ id }) => ({ name: 'TreatmentForm', params: { animalIds: [id] } }),
    },
  ],
  selectionActions: [
    {
      label: t('health.treat'),
      icon: 'needle',
      isAllowed: canRecordFieldWork,
      getLink: (animalIds) => ({ name: 'TreatmentForm', params: { animalIds } }),
    },
  ],
  movementWarnings: [findSaleWarning],
  reports: [treatmentsReport, withdrawalsReport],
  tableDescribers: HEALTH_DESCRIBERS,
};
