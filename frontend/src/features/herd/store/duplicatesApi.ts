import { appApi, defineFarmMutation, defineFarmQuery } from '@/store';

import { ANIMAL_SUMMARY_TABLES } from '../repositories/animalRepository';
import { countDuplicatePairs, listDuplicatePairs } from '../repositories/duplicateRepository';
import { mergeAnimals } from '../services/mergeAnimals';

export const { useCountDuplicatePairsQuery, useListDuplicatePairsQuery, useMergeAnimalsMutation } =
  appApi.injectEndpoints({
    endpoints: (build) => ({
      countDuplicatePairs: build.query(defineFarmQuery(countDuplicatePairs, ['animals'])),
      listDuplicatePairs: build.query(defineFarmQuery(listDuplicatePairs, ANIMAL_SUMMARY_TABLES)),
      mergeAnimals: build.mutation(defineFarmMutation(mergeAnimals)),
    }),
  });
