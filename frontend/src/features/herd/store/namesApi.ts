import { appApi, defineFarmMutation, defineFarmQuery } from '@/store';
import { findLotLocation } from '../repositories/lotLocationRepository';

import { listNamedRows, type NamedTableName } from '../repositories/nameRepository';
import { findOrCreateNamedRow } from '../services/findOrCreateNamedRow';

export const { useListNamedRowsQuery, useFindLotLocationQuery, useFindOrCreateNamedRowMutation } =
  appApi.injectEndpoints({
    endpoints: (build) => ({
      listNamedRows: build.query(
        defineFarmQuery(
          (scope, args: { tableName: NamedTableName }) => listNamedRows(scope, args.tableName),
          ['lots', 'paddocks', 'breeds'],
        ),
      ),
      findLotLocation: build.query(defineFarmQuery(findLotLocation, ['animals', 'paddocks'])),
      findOrCreateNamedRow: build.mutation(defineFarmMutation(findOrCreateNamedRow)),
    }),
  });
