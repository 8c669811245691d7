import { canEditHerd, canRecordFieldWork, canView } from '@aboio/domain/access';

import { t } from '@/i18n';
import type { Feature } from '@/registry/feature';

import { AnimalsSection } from './components/AnimalsSection';
import { HERD_DESCRIBERS } from './describers';
import type { AnimalFilter } from './repositories/animalListRepository';
import { AnimalBatchFormScreen } from './screens/AnimalBatchFormScreen';
import { AnimalDuplicatesScreen } from './screens/AnimalDuplicatesScreen';
import { AnimalFormScreen } from './screens/AnimalFormScreen';
import { AnimalListScreen } from './screens/AnimalListScreen';
import { BreedListScreen } from './screens/BreedListScreen';
import { HerdScreen } from './screens/HerdScreen';
import type { AnimalRegistration } from './services/registerAnimal';

type PrefilledField =
  | 'tag'
  | 'eid'
  | 'name'
  | 'sex'
  | 'category'
  | 'birthDate'
  | 'breedId'
  | 'damId'
  | 'lotId'
  | 'paddockId'
  | 'weightKg';

declare module '@/navigation/routes' {
  interface RouteParams {
    /** Edits `animalId`, or else registers an animal. It goes back after saving. */
    AnimalForm:
      | { animalId?: string; prefill?: Partial<Pick<AnimalRegistration, PrefilledField>> }
      | undefined;
    /** The animals that match the filter, which `title` names. */
    AnimalList: { title: string } & AnimalFilter;
    AnimalBatchForm: undefined;
    AnimalDuplicates: undefined;
    BreedList: undefined;
  }
}

export const herdFeature: Feature = {
  screens: [
    { name: 'AnimalList', component: AnimalListScreen },
    {
      name: 'AnimalForm',
      component: AnimalFormScreen,
      isAllowed: canRecordFieldWork,
    },
    { name: 'AnimalBatchForm', component: AnimalBatchFormScreen, isAllowed: canEditHerd },
    { name: 'AnimalDuplicates', component: AnimalDuplicatesScreen, isAllowed: canEditHerd },
    {
      name: 'BreedList',
      component: BreedListScreen,
      isAllowed: (permissions) => canView(permissions, 'herd'),
    },
  ],
  herdSections: [
    { key: 'animals', label: t('herd.labels.animals'), order: 0, component: AnimalsSection },
  ],
  moreItems: [
    {
      section: 'farm',
      label: t('herd.breeds.title'),
      description: t('herd.breeds.description'),
      icon: 'ribbon-outline',
      routeName: 'BreedList',
    },
  ],
  tabs: [{ name: 'Herd', component: HerdScreen }],
  tableDescribers: HERD_DESCRIBERS,
};
