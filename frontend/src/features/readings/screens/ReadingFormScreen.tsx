import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailSkeleton, QueryErrorView, Screen, ScreenHeader } from '@/components/ui';
import { useRouteParams } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { ReadingForm } from '../components/form/ReadingForm';
import { useOpenReadingDraftQuery } from '../store/draftsApi';

export function ReadingFormScreen(): ReactNode {
  const { t } = useTranslation();
  const request = useRouteParams('ReadingForm');
  const query = useOpenReadingDraftQuery({
    farmId: useActiveFarmId(),
    routeKey: useRoute().key,
    ...request,
  });
  const { currentData: draft, error, refetch } = query;

  if (draft) {
    return <ReadingForm key={draft.readingId} initialDraft={draft} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t(request.readingId ? 'readings.reading' : 'readings.newReading')} />
      {error ? <QueryErrorView error={error} onRetry={refetch} /> : <DetailSkeleton />}
    </Screen>
  );
}
