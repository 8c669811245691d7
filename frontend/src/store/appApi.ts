import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { AppError } from '@/i18n';

export interface TableTag {
  type: 'Table';
  id: string;
}

export function createTableTags(tableNames: readonly string[]): TableTag[] {
  return tableNames.map((id) => ({ type: 'Table', id }));
}

/** Each feature adds its endpoints with `appApi.injectEndpoints`. Their names share one scope. */
export const appApi = createApi({
  baseQuery: fakeBaseQuery<AppError>(),
  tagTypes: ['Table'],
  // The default holds every invalidation until no mutation is pending, and one may wait for a slow
  // link. A query that is invalidated while it runs is run again when it ends.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
