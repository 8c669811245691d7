import type { Feature } from '@/registry/feature';

import { HERD_DESCRIBERS } from './describers';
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
    /** The animals of one lot or paddock, under its name as `title`. */
    AnimalList: { title: string; lotId?: string; paddockId?: string };
  }
}

export const herdFeature: Feature = {
  tabs: [{ name: 'Herd', component: HerdScreen }],
  tableDescribers: HERD_DESCRIBERS,
};
