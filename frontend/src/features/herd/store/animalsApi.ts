import { appApi, defineFarmMutation, defineFarmPagedQuery, defineFarmQuery } from '@/store';

import {
  findScannedAnimal,
  getAnimalTotals,
  listAnimals,
  listAnimalsByIds,
  listMatchingAnimalIds,
} from '../repositories/animalListRepository';
import {
  ANIMAL_SUMMARY_TABLES,
  findAnimal,
  findAnimalByEid,
  findAnimalByTag,
  findAnimalRecord,
  hasAnimals,
} from '../repositories/animalRepository';
import { getLastOperationSequence } from '../repositories/operationRepository';
import { attachEid } from '../services/attachEid';
import { deleteAnimals } from '../services/deleteAnimals';
import { reclassifyAnimals } from '../services/reclassifyAnimals';
import { registerAnimal } from '../services/registerAnimal';
import { listBatchTags, registerAnimalBatch } from '../services/registerAnimalBatch';
import { replaceProvisionalTags } from '../services/replaceProvisionalTags';
import { updateAnimal } from '../services/updateAnimal';

export const {
  useListAnimalsInfiniteQuery,
  useGetAnimalTotalsQuery,
  useLazyListMatchingAnimalIdsQuery,
  useListAnimalsByIdsQuery,
  useHasAnimalsQuery,
  useFindAnimalQuery,
  useFindAnimalRecordQuery,
  useFindAnimalByTagQuery,
  useLazyFindAnimalByEidQuery,
  useLazyFindScannedAnimalQuery,
  useListBatchTagsQuery,
  useGetLastOperationSequenceQuery,
  useRegisterAnimalMutation,
  useRegisterAnimalBatchMutation,
  useAttachEidMutation,
  useUpdateAnimalMutation,
  useReplaceProvisionalTagsMutation,
  useReclassifyAnimalsMutation,
  useDeleteAnimalsMutation,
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
    findAnimalRecord: build.query(defineFarmQuery(findAnimalRecord, ANIMAL_SUMMARY_TABLES)),
    findScannedAnimal: build.query(defineFarmQuery(findScannedAnimal, [])),
    hasAnimals: build.query(defineFarmQuery(hasAnimals, ['animals'])),
    listBatchTags: build.query(defineFarmQuery(listBatchTags, ['animals'])),
    getLastOperationSequence: build.query(
      defineFarmQuery(getLastOperationSequence, ['syncOperations']),
    ),
    registerAnimal: build.mutation(defineFarmMutation(registerAnimal)),
    registerAnimalBatch: build.mutation(defineFarmMutation(registerAnimalBatch)),
    attachEid: build.mutation(defineFarmMutation(attachEid)),
    updateAnimal: build.mutation(defineFarmMutation(updateAnimal)),
    replaceProvisionalTags: build.mutation(defineFarmMutation(replaceProvisionalTags)),
    reclassifyAnimals: build.mutation(defineFarmMutation(reclassifyAnimals)),
    deleteAnimals: build.mutation(defineFarmMutation(deleteAnimals)),
  }),
});
