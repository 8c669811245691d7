import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DetailSkeleton,
  EmptyView,
  type PressHandler,
  QueryErrorView,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';

interface RecordQuery {
  /** Null when the record does not exist. */
  currentData?: unknown;
  error?: unknown;
  refetch: PressHandler;
}

function FallbackBody({ query }: { query: RecordQuery }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  if (query.error) return <QueryErrorView error={query.error} onRetry={query.refetch} />;
  if (query.currentData === undefined) return <DetailSkeleton />;
  return (
    <EmptyView title={t('herd.missing.title')} message={t('herd.missing.message')}>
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
  query: RecordQuery;
}): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <FallbackBody query={query} />
    </Screen>
  );
}
