import { ANIMAL_SUMMARY_TABLES } from '@/features/herd/repositories/animalRepository';
import { appApi, defineFarmMutation, defineFarmPagedQuery, defineFarmQuery } from '@/store';

import { listOpenProblems } from '../repositories/problemRepository';
import {
  listLatestReadings,
  listReadings,
  listRecentTroughScores,
  READING_SUMMARY_TABLES,
} from '../repositories/readingRepository';
import { getTroughRound } from '../repositories/troughRoundRepository';
import { getUnsentPhotos } from '../repositories/unsentPhotoRepository';
import { deleteReading } from '../services/deleteReading';
import { linkReadingTarget } from '../services/linkReadingTarget';
import { setProblemResolved } from '../services/problems';
import { findReadingDetail } from '../services/readingDetail';

export const {
  useListReadingsInfiniteQuery,
  useListLatestReadingsQuery,
  useListOpenProblemsQuery,
  useListRecentTroughScoresQuery,
  useGetTroughRoundQuery,
  useFindReadingDetailQuery,
  useGetUnsentPhotosQuery,
  useLinkReadingTargetQuery,
  useSetProblemResolvedMutation,
  useDeleteReadingMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    listReadings: build.infiniteQuery(defineFarmPagedQuery(listReadings, READING_SUMMARY_TABLES)),
    listLatestReadings: build.query(defineFarmQuery(listLatestReadings, READING_SUMMARY_TABLES)),
    listOpenProblems: build.query(defineFarmQuery(listOpenProblems, READING_SUMMARY_TABLES)),
    listRecentTroughScores: build.query(defineFarmQuery(listRecentTroughScores, ['readings'])),
    getTroughRound: build.query(defineFarmQuery(getTroughRound, READING_SUMMARY_TABLES)),
    findReadingDetail: build.query(
      defineFarmQuery(findReadingDetail, [...READING_SUMMARY_TABLES, 'photoFiles']),
    ),
    getUnsentPhotos: build.query(
      defineFarmQuery(getUnsentPhotos, [...READING_SUMMARY_TABLES, 'photoFiles']),
    ),
    linkReadingTarget: build.query(defineFarmQuery(linkReadingTarget, ANIMAL_SUMMARY_TABLES)),
    setProblemResolved: build.mutation(defineFarmMutation(setProblemResolved)),
    deleteReading: build.mutation(defineFarmMutation(deleteReading)),
  }),
});
