import { canRecordFieldWork } from '@aboio/domain/access';
import { weighingTable } from '@aboio/domain/weight';

import { t } from '@/i18n';
import type { Feature } from '@/registry/feature';

import { WEIGHING_DESCRIBERS } from './describers';
import { NewWeighingScreen } from './screens/NewWeighingScreen';
import { WeighingCorrectionScreen } from './screens/WeighingCorrectionScreen';
import { listWeighingEntries } from './services/listWeighingEntries';

declare module '@/navigation/routes' {
  interface RouteParams {
    NewWeighing: { animalId: string };
    WeighingCorrection: { weighingId: string };
  }
}

export const weighingFeature: Feature = {
  screens: [
    { name: 'NewWeighing', component: NewWeighingScreen, isAllowed: canRecordFieldWork },
    {
      name: 'WeighingCorrection',
      component: WeighingCorrectionScreen,
      isAllowed: canRecordFieldWork,
    },
  ],
  animalTimelineSources: [
    {
      label: t('weighing.weighings'),
      order: 0,
      tableNames: [weighingTable.name],
      isAllowed: weighingTable.canRead,
      listEntries: listWeighingEntries,
    },
  ],
  tableDescribers: WEIGHING_DESCRIBERS,
};
