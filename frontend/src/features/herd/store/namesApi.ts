import { appApi, defineFarmMutation, defineFarmQuery } from '@/store';

import { listNamedRows, type NamedTableName } from '../repositories/nameRepository';
import { findOrCreateNamedRow } from '../services/findOrCreateNamedRow';

export const { useListNamedRowsQuery, useFindOrCreateNamedRowMutation } = appApi.injectEndpoints({
  endpoints: (build) => ({
    listNamedRows: build.query(
      defineFarmQuery(
        (scope, args: { tableName: NamedTableName }) => listNamedRows(scope, args.tableName),
        ['lots', 'paddocks', 'breeds'],
      ),
    ),
    findOrCreateNamedRow: build.mutation(defineFarmMutation(findOrCreateNamedRow)),
  }),
});
