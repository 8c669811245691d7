import { canRecordFieldWork } from '@aboio/domain/access';
import { breedingEventTable } from '@aboio/domain/breeding';

import { t } from '@/i18n';
import type { Feature } from '@/registry/feature';

import { BreedingCard } from './components/BreedingCard';
import { BREEDING_DESCRIBER } from './describer';
import { expectedCalvingsReport } from './reports/expectedCalvings';
import { pregnancyRateReport } from './reports/pregnancyRate';
import { BreedingEventDetailScreen } from './screens/BreedingEventDetailScreen';
import { BreedingEventFormScreen } from './screens/BreedingEventFormScreen';
import { BreedingScreen } from './screens/BreedingScreen';
import { PregnancyCheckScreen } from './screens/PregnancyCheckScreen';
import { listBreedingEntries } from './services/listBreedingEntries';

declare module '@/navigation/routes' {
  interface RouteParams {
    Breeding: undefined;
    BreedingEventForm: { animalIds?: string[] };
    BreedingEventDetail: { eventId: string };
    /** A null `lotId` lists the females of every lot. */
    PregnancyCheck: { lotId: string | null };
  }
}

const { canRead } = breedingEventTable;

export const breedingFeature: Feature = {
  screens: [
    { name: 'Breeding', component: BreedingScreen, isAllowed: canRead },
    {
      name: 'BreedingEventForm',
      component: BreedingEventFormScreen,
      isAllowed: canRecordFieldWork,
    },
    { name: 'BreedingEventDetail', component: BreedingEventDetailScreen, isAllowed: canRead },
    { name: 'PregnancyCheck', component: PregnancyCheckScreen, isAllowed: canRecordFieldWork },
  ],
  animalDetailSections: [{ order: 20, component: BreedingCard }],
  animalTimelineSources: [
    {
      label: t('breeding.title'),
      order: 14,
      tableNames: [breedingEventTable.name],
      isAllowed: canRead,
      listEntries: listBreedingEntries,
    },
  ],
  animalActions: [
    {
      label: t('breeding.record'),
      icon: 'heart-outline',
      isAllowed: (permissions, { status, sex }) =>
        status === 'active' && sex === 'F' && canRecordFieldWork(permissions),
      getLink: ({ id }) => ({ name: 'BreedingEventForm', params: { animalIds: [id] } }),
    },
  ],
  selectionActions: [
    {
      label: t('breeding.record'),
      icon: 'heart-outline',
      isAllowed: canRecordFieldWork,
      getLink: (animalIds) => ({ name: 'BreedingEventForm', params: { animalIds } }),
    },
  ],
  reports: [pregnancyRateReport, expectedCalvingsReport],
  tableDescribers: [BREEDING_DESCRIBER],
};
