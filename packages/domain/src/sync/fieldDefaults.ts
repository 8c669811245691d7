import { isUndefined, mapValues, memoize, omitBy } from 'es-toolkit';

import type { Fields } from '../tables/index.ts';
import type { RowsByTable } from './protocol.ts';
import { findTable } from './registry.ts';

const getFieldDefaults = memoize((tableName: string): Fields => {
  const schemas = findTable(tableName)?.fields.shape ?? {};
  return omitBy(
    mapValues(schemas, (schema) => schema.safeParse(undefined).data),
    isUndefined,
  );
});

/** A row or op that was written before a field existed lacks that field. */
export function addFieldDefaults(rowsByTable: RowsByTable): RowsByTable {
  return mapValues(rowsByTable, (rows, tableName) => {
    const defaults = getFieldDefaults(tableName);
    const fields = Object.keys(defaults);
    return rows.map((row) =>
      fields.every((field) => field in row) ? row : { ...defaults, ...row },
    );
  });
}
