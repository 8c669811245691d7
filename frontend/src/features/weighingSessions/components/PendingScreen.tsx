import type { ReactNode } from 'react';

import {
  DetailSkeleton,
  type PressHandler,
  QueryErrorView,
  Screen,
  ScreenHeader,
} from '@/components/ui';

interface PendingScreenProps {
  title: string;
  error: unknown;
  onRetry: PressHandler;
}

/** A screen whose query is loading or has failed. */
export function PendingScreen({ title, error, onRetry }: PendingScreenProps): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} />
      {error ? <QueryErrorView error={error} onRetry={onRetry} /> : <DetailSkeleton />}
    </Screen>
  );
}
