import type { ReactNode } from 'react';

import { ListSkeleton, QueryErrorView, Screen, ScreenHeader } from '@/components/ui';

export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  refetch: () => unknown;
}

interface QueryScreenProps<Data> {
  /** Shown while the query is loading or has failed. */
  title: string;
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the screen that `children` returns once its data has loaded. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
  const { currentData, error, refetch } = query;
  if (currentData !== undefined) {
    return children(currentData);
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      {error ? <QueryErrorView error={error} onRetry={refetch} /> : <ListSkeleton />}
    </Screen>
  );
}
