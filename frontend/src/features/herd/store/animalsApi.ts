import { appApi, defineFarmMutation, defineFarmPagedQuery, defineFarmQuery } from '@/store';

import {
  getAnimalTotals,
  listAnimals,
  listAnimalsByIds,
  listMatchingAnimalIds,
} from '../repositories/animalListRepository';
import { findAnimal, findAnimalByEid, findAnimalByTag } from '../repositories/animalRepository';
import { attachEid } from '../services/attachEid';
import { registerAnimal } from '../services/registerAnimal';
import { listBatchTags, registerAnimalBatch } from '../services/registerAnimalBatch';

/** The tables that an `AnimalSummary` is read from. */
export const ANIMAL_SUMMARY_TABLES = ['animals', 'breeds', 'lots', 'paddocks'];

export const {
  useListAnimalsInfiniteQuery,
  useGetAnimalTotalsQuery,
  useLazyListMatchingAnimalIdsQuery,
  useListAnimalsByIdsQuery,
  useFindAnimalQuery,
  useFindAnimalByTagQuery,
  useLazyFindAnimalByEidQuery,
  useListBatchTagsQuery,
  useRegisterAnimalMutation,
  useRegisterAnimalBatchMutation,
  useAttachEidMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    listAnimals: build.infiniteQuery(defineFarmPagedQuery(listAnimals, ANIMAL_SUMMARY_TABLES)),
    getAnimalTotals: build.query(defineFarmQuery(getAnimalTotals, ['animals'])),
    listMatchingAnimalIds: build.query(defineFarmQuery(listMatchingAnimalIds, [])),
    listAnimalsByIds: build.query(defineFarmQuery(listAnimalsByIds, ANIMAL_SUMMARY_TABLES)),
    findAnimal: build.query(
      defineFarmQuery(
        (scope, args: { animalId: string }) => findAnimal(scope, args.animalId),
        ANIMAL_SUMMARY_TABLES,
      ),
    ),
    findAnimalByTag: build.query(
      defineFarmQuery(
        (scope, args: { tag: string }) => findAnimalByTag(scope, args.tag),
        ANIMAL_SUMMARY_TABLES,
      ),
    ),
    findAnimalByEid: build.query(
      defineFarmQuery(
        (scope, args: { eid: string }) => findAnimalByEid(scope, args.eid),
        ANIMAL_SUMMARY_TABLES,
      ),
    ),
    listBatchTags: build.query(defineFarmQuery(listBatchTags, ['animals'])),
    registerAnimal: build.mutation(defineFarmMutation(registerAnimal)),
    registerAnimalBatch: build.mutation(defineFarmMutation(registerAnimalBatch)),
    attachEid: build.mutation(defineFarmMutation(attachEid)),
  }),
});
