import type { ReactNode } from 'react';

import { type QueryResult, RecordFallbackScreen } from './RecordFallbackScreen';

interface QueryScreenProps<Data> {
  /** Shown while the query is loading or has failed. */
  title: string;
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the screen that `children` returns once its data has loaded. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
  if (query.currentData === undefined) {
    return <RecordFallbackScreen title={title} query={query} />;
  }
  return children(query.currentData);
}
