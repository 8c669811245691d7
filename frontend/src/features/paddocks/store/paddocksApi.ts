import { listContributions } from '@/registry/feature';
import { appApi, defineFarmMutation, defineFarmQuery, type FarmEndpointContext } from '@/store';
import { createTableTags } from '@/store/appApi';

import type { MapPoint } from '../contributions';
import { listFenceDraftVertices } from '../repositories/fenceDraftRepository';
import { HERD_GROUP_TABLES } from '../repositories/herdGroupRepository';
import { getPaddockDetail, listPaddockSummaries } from '../repositories/paddockRepository';
import {
  createPaddock,
  deletePaddock,
  setPaddockPolygon,
  updatePaddock,
} from '../services/editPaddock';
import { addFenceVertex, finishFenceSurvey, truncateFenceDraft } from '../services/fenceSurvey';
import { importBoundaries, planBoundaryImport } from '../services/importBoundaries';

const PADDOCK_SUMMARY_TABLES = [...HERD_GROUP_TABLES, 'placements'];

interface MapPointArgs {
  farmId: string;
  /** The tables that the `mapPointSources` read. */
  tableNames: string[];
}

/** Returns one array for each of the `mapPointSources`, in their order. */
function listMapPoints(context: FarmEndpointContext): Promise<MapPoint[][]> {
  const sources = listContributions(context.features, 'mapPointSources');
  return Promise.all(sources.map((source) => source.listPoints(context)));
}

export const {
  useListPaddockSummariesQuery,
  useGetPaddockDetailQuery,
  useListMapPointsQuery,
  useListFenceDraftVerticesQuery,
  usePlanBoundaryImportMutation,
  useImportBoundariesMutation,
  useCreatePaddockMutation,
  useUpdatePaddockMutation,
  useDeletePaddockMutation,
  useSetPaddockPolygonMutation,
  useAddFenceVertexMutation,
  useTruncateFenceDraftMutation,
  useFinishFenceSurveyMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    listPaddockSummaries: build.query(
      defineFarmQuery(listPaddockSummaries, PADDOCK_SUMMARY_TABLES),
    ),
    getPaddockDetail: build.query(defineFarmQuery(getPaddockDetail, PADDOCK_SUMMARY_TABLES)),
    listMapPoints: build.query<MapPoint[][], MapPointArgs>({
      ...defineFarmMutation(listMapPoints),
      providesTags: (_points, _error, { tableNames }) => createTableTags(tableNames),
    }),
    listFenceDraftVertices: build.query(defineFarmQuery(listFenceDraftVertices, ['fenceDrafts'])),
    // A mutation, so that a whole file does not become a cache key.
    planBoundaryImport: build.mutation(defineFarmMutation(planBoundaryImport)),
    importBoundaries: build.mutation(defineFarmMutation(importBoundaries)),
    createPaddock: build.mutation(defineFarmMutation(createPaddock)),
    updatePaddock: build.mutation(defineFarmMutation(updatePaddock)),
    deletePaddock: build.mutation(defineFarmMutation(deletePaddock)),
    setPaddockPolygon: build.mutation(defineFarmMutation(setPaddockPolygon)),
    addFenceVertex: build.mutation(defineFarmMutation(addFenceVertex)),
    truncateFenceDraft: build.mutation(defineFarmMutation(truncateFenceDraft)),
    finishFenceSurvey: build.mutation(defineFarmMutation(finishFenceSurvey)),
  }),
});
