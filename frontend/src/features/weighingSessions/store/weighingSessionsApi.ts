import { appApi, defineFarmMutation, defineFarmPagedQuery, defineFarmQuery } from '@/store';

import { findOwnSession, getSessionDetail, listSessions } from '../repositories/sessionRepository';
import { getSessionProgress, getSessionSummary } from '../repositories/sessionSummaryRepository';
import { registerChuteAnimal } from '../services/registerChuteAnimal';
import {
  deleteSession,
  endSession,
  reopenSession,
  startSession,
  updateSession,
} from '../services/sessionLifecycle';

const PROGRESS_TABLES = ['weighingSessions', 'weighings', 'animals'];

export const {
  useFindOwnWeighingSessionQuery,
  useGetWeighingSessionQuery,
  useGetWeighingSessionProgressQuery,
  useGetWeighingSessionSummaryQuery,
  useListWeighingSessionsInfiniteQuery,
  useStartWeighingSessionMutation,
  useUpdateWeighingSessionMutation,
  useEndWeighingSessionMutation,
  useReopenWeighingSessionMutation,
  useDeleteWeighingSessionMutation,
  useRegisterChuteAnimalMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    findOwnWeighingSession: build.query(defineFarmQuery(findOwnSession, ['weighingSessions'])),
    getWeighingSession: build.query(
      defineFarmQuery(getSessionDetail, ['weighingSessions', 'lots']),
    ),
    getWeighingSessionProgress: build.query(defineFarmQuery(getSessionProgress, PROGRESS_TABLES)),
    getWeighingSessionSummary: build.query(
      defineFarmQuery(getSessionSummary, [...PROGRESS_TABLES, 'lots', 'paddocks', 'breeds']),
    ),
    listWeighingSessions: build.infiniteQuery(
      defineFarmPagedQuery(listSessions, [...PROGRESS_TABLES, 'lots']),
    ),
    startWeighingSession: build.mutation(defineFarmMutation(startSession)),
    updateWeighingSession: build.mutation(defineFarmMutation(updateSession)),
    endWeighingSession: build.mutation(defineFarmMutation(endSession)),
    reopenWeighingSession: build.mutation(defineFarmMutation(reopenSession)),
    deleteWeighingSession: build.mutation(defineFarmMutation(deleteSession)),
    registerChuteAnimal: build.mutation(defineFarmMutation(registerChuteAnimal)),
  }),
});
