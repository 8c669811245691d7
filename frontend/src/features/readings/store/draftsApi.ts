import { appApi, defineFarmMutation, defineFarmQuery } from '@/store';

import { listReadingDrafts } from '../repositories/draftRepository';
import { captureDraftPhotos, recoverInterruptedDraft } from '../services/draftPhotos';
import {
  discardReadingDraft,
  type DraftRequest,
  openReadingDraft,
  storeReadingDraft,
} from '../services/drafts';
import { submitReadingDraft } from '../services/submitReadingDraft';

export const {
  useListReadingDraftsQuery,
  useOpenReadingDraftQuery,
  useStoreReadingDraftMutation,
  useDiscardReadingDraftMutation,
  useSubmitReadingDraftMutation,
  useCaptureDraftPhotosMutation,
  useRecoverInterruptedDraftMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    listReadingDrafts: build.query(defineFarmQuery(listReadingDrafts, ['readingDrafts'])),
    // `routeKey` gives each opening of the form its own cache entry.
    openReadingDraft: build.query(
      defineFarmQuery(
        (scope, request: DraftRequest & { routeKey: string }) => openReadingDraft(scope, request),
        [],
      ),
    ),
    storeReadingDraft: build.mutation(defineFarmMutation(storeReadingDraft)),
    discardReadingDraft: build.mutation(defineFarmMutation(discardReadingDraft)),
    submitReadingDraft: build.mutation(defineFarmMutation(submitReadingDraft)),
    captureDraftPhotos: build.mutation(defineFarmMutation(captureDraftPhotos)),
    recoverInterruptedDraft: build.mutation(defineFarmMutation(recoverInterruptedDraft)),
  }),
});
