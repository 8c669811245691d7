import { appApi, createTableTags } from './appApi';
import type { AppThunk } from './rootReducer';

/** Runs every query that reads one of `tableNames` again. */
export function invalidateTables(tableNames: readonly string[]): AppThunk {
  return async (dispatch, getState) => {
    const tags = createTableTags(tableNames);
    const runningQueries = dispatch(appApi.util.getRunningQueriesThunk());
    dispatch(appApi.util.invalidateTags(tags));

    // RTK Query skips a running query, although it may have read before the commit.
    await Promise.all(
      runningQueries.map(async (query) => {
        await query;
        const staleQueries = appApi.util.selectInvalidatedBy(getState(), tags);
        if (staleQueries.some(({ queryCacheKey }) => queryCacheKey === query.queryCacheKey)) {
          dispatch(appApi.util.invalidateTags(tags));
        }
      }),
    );
  };
}
