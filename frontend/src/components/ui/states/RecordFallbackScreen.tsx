import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../buttons/Button';
import type { PressHandler } from '../buttons/useGuardedPress';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { DetailSkeleton } from './Skeleton';
import { EmptyView, QueryErrorView } from './StateViews';

export interface QueryResult<Data = unknown> {
  /** Null when the record does not exist. */
  currentData?: Data;
  error?: unknown;
  refetch: PressHandler;
}

function FallbackBody({ query }: { query: QueryResult }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (query.error) return <QueryErrorView error={query.error} onRetry={query.refetch} />;
  if (query.currentData === undefined) return <DetailSkeleton />;
  return (
    <EmptyView title={t('common.states.missingTitle')} message={t('common.states.missingMessage')}>
      <Button
        variant="outline"
        label={t('common.actions.close')}
        onPress={() => navigation.goBack()}
      />
    </EmptyView>
  );
}

/** Replaces a record's screen while the record is loading, unreadable or deleted. */
export function RecordFallbackScreen({
  title,
  query,
}: {
  title: string;
  query: QueryResult;
}): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <FallbackBody query={query} />
    </Screen>
  );
}
