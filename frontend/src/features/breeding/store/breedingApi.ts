import { appApi, defineFarmMutation, defineFarmQuery } from '@/store';

import { findBreedingEvent } from '../repositories/eventRepository';
import { FEMALE_TABLES, findFemale, listFemales } from '../repositories/femaleRepository';
import { deleteBreedingEvents, recordBreedingEvents } from '../services/breedingEvents';
import { listCheckCandidates, setCheckResult } from '../services/pregnancyChecks';
import { recordCalving } from '../services/recordCalving';

export const {
  useListFemalesQuery,
  useFindFemaleQuery,
  useFindBreedingEventQuery,
  useListCheckCandidatesQuery,
  useRecordBreedingEventsMutation,
  useRecordCalvingMutation,
  useSetCheckResultMutation,
  useDeleteBreedingEventsMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    listFemales: build.query(defineFarmQuery(listFemales, FEMALE_TABLES)),
    findFemale: build.query(defineFarmQuery(findFemale, FEMALE_TABLES)),
    findBreedingEvent: build.query(defineFarmQuery(findBreedingEvent, FEMALE_TABLES)),
    listCheckCandidates: build.query(defineFarmQuery(listCheckCandidates, FEMALE_TABLES)),
    recordBreedingEvents: build.mutation(defineFarmMutation(recordBreedingEvents)),
    recordCalving: build.mutation(defineFarmMutation(recordCalving)),
    setCheckResult: build.mutation(defineFarmMutation(setCheckResult)),
    deleteBreedingEvents: build.mutation(defineFarmMutation(deleteBreedingEvents)),
  }),
});
