import { appApi, defineFarmMutation, defineFarmPagedQuery, defineFarmQuery } from '@/store';

import { findBreedingEvent } from '../repositories/eventRepository';
import { FEMALE_TABLES, findFemale } from '../repositories/femaleRepository';
import { deleteBreedingEvents, recordBreedingEvents } from '../services/breedingEvents';
import { countFemalesByStatus, listFemalePage } from '../services/femaleList';
import { getCheckProgress, listCheckCandidates, setCheckResult } from '../services/pregnancyChecks';
import { recordCalving } from '../services/recordCalving';
import { reviewSelection } from '../services/reviewSelection';

export const {
  useListFemalesInfiniteQuery,
  useCountFemalesByStatusQuery,
  useLazyReviewBreedingSelectionQuery,
  useFindFemaleQuery,
  useFindBreedingEventQuery,
  useListCheckCandidatesInfiniteQuery,
  useGetCheckProgressQuery,
  useRecordBreedingEventsMutation,
  useRecordCalvingMutation,
  useSetCheckResultMutation,
  useDeleteBreedingEventsMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    listFemales: build.infiniteQuery(defineFarmPagedQuery(listFemalePage, FEMALE_TABLES)),
    countFemalesByStatus: build.query(defineFarmQuery(countFemalesByStatus, FEMALE_TABLES)),
    reviewBreedingSelection: build.query(defineFarmQuery(reviewSelection, [])),
    findFemale: build.query(defineFarmQuery(findFemale, FEMALE_TABLES)),
    findBreedingEvent: build.query(defineFarmQuery(findBreedingEvent, FEMALE_TABLES)),
    listCheckCandidates: build.infiniteQuery(
      defineFarmPagedQuery(listCheckCandidates, FEMALE_TABLES),
    ),
    getCheckProgress: build.query(defineFarmQuery(getCheckProgress, FEMALE_TABLES)),
    recordBreedingEvents: build.mutation(defineFarmMutation(recordBreedingEvents)),
    recordCalving: build.mutation(defineFarmMutation(recordCalving)),
    setCheckResult: build.mutation(defineFarmMutation(setCheckResult)),
    deleteBreedingEvents: build.mutation(defineFarmMutation(deleteBreedingEvents)),
  }),
});
