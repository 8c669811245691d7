import { appApi, defineFarmMutation } from '@/store';

import { importSheet, previewImport } from '../services/importSheet';

export const { useImportSheetMutation, usePreviewImportMutation } = appApi.injectEndpoints({
  endpoints: (build) => ({
    // A query would serialize the whole sheet into its cache key.
    previewImport: build.mutation(defineFarmMutation(previewImport)),
    importSheet: build.mutation(defineFarmMutation(importSheet)),
  }),
});
