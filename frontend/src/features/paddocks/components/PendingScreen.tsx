import type { ReactNode } from 'react';

import { DetailSkeleton, QueryErrorView, Screen, ScreenHeader } from '@/components/ui';

interface PendingScreenProps {
  title: string;
  query: { error?: unknown; refetch: () => unknown };
}

/** A whole screen for a query that is loading or has failed. */
export function PendingScreen({ title, query }: PendingScreenProps): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} />
      {query.error ? (
        <QueryErrorView error={query.error} onRetry={query.refetch} />
      ) : (
        <DetailSkeleton />
      )}
    </Screen>
  );
}
