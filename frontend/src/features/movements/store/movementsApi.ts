import { appApi, defineFarmQuery } from '@/store';

import { summarizeMovementDraft } from '../repositories/draftRepository';

export const { useSummarizeMovementDraftQuery } = appApi.injectEndpoints({
  endpoints: (build) => ({
    summarizeMovementDraft: build.query(defineFarmQuery(summarizeMovementDraft, ['animals'])),
  }),
});
