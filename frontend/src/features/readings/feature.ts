import { canRecordFieldWork } from '@aboio/domain/access';
import { readingTable } from '@aboio/domain/readings';

import { t } from '@/i18n';
import type { Feature } from '@/registry/feature';

import { AttentionSection } from './components/AttentionSection';
import { DraftRecovery } from './components/DraftRecovery';
import { LatestReadingsSection } from './components/LatestReadingsSection';
import { NewReadingSection } from './components/NewReadingSection';
import { UnsentPhotosSection } from './components/UnsentPhotosSection';
import { READING_DESCRIBER } from './describer';
import type { ReadingFilter } from './repositories/readingRepository';
import { OpenProblemsScreen } from './screens/OpenProblemsScreen';
import { ReadingDetailScreen } from './screens/ReadingDetailScreen';
import { ReadingFormScreen } from './screens/ReadingFormScreen';
import { ReadingListScreen } from './screens/ReadingListScreen';
import { TroughRoundScreen } from './screens/TroughRoundScreen';
import type { DraftRequest } from './services/drafts';
import { READING_MAP_SOURCE, READING_TIMELINE_SOURCE } from './sources';

declare module '@/navigation/routes' {
  interface RouteParams {
    ReadingForm: DraftRequest;
    ReadingList: ReadingFilter;
    ReadingDetail: { readingId: string };
    OpenProblems: undefined;
    TroughRound: undefined;
  }
}

export const readingsFeature: Feature = {
  screens: [
    {
      name: 'ReadingForm',
      component: ReadingFormScreen,
      isAllowed: canRecordFieldWork,
    },
    { name: 'ReadingList', component: ReadingListScreen, isAllowed: readingTable.canRead },
    { name: 'ReadingDetail', component: ReadingDetailScreen, isAllowed: readingTable.canRead },
    { name: 'OpenProblems', component: OpenProblemsScreen, isAllowed: readingTable.canRead },
    { name: 'TroughRound', component: TroughRoundScreen, isAllowed: canRecordFieldWork },
  ],
  fieldSections: [
    { order: 20, component: NewReadingSection },
    { order: 30, component: AttentionSection },
  ],
  farmProviders: [DraftRecovery],
  tableDescribers: [READING_DESCRIBER],
  syncStatusSections: [UnsentPhotosSection],
  animalTimelineSources: [READING_TIMELINE_SOURCE],
  animalActions: [
    {
      label: t('readings.newReading'),
      icon: 'clipboard-outline',
      isAllowed: (permissions, animal) =>
        animal.status === 'active' && canRecordFieldWork(permissions),
      getLink: (animal) => ({
        name: 'ReadingForm',
        params: { type: 'animal', target: { animalId: animal.id } },
      }),
    },
  ],
  lotDetailSections: [LatestReadingsSection],
  paddockDetailSections: [LatestReadingsSection],
  mapPointSources: [READING_MAP_SOURCE],
};
