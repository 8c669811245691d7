import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFallbackScreen } from '@/components/ui';
import { useRouteParams } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { ChuteView } from '../components/chute/ChuteView';
import {
  useGetWeighingSessionProgressQuery,
  useGetWeighingSessionQuery,
} from '../store/weighingSessionsApi';

export function ChuteScreen(): ReactNode {
  const { t } = useTranslation();
  const args = { farmId: useActiveFarmId(), sessionId: useRouteParams('Chute').sessionId };
  const sessionQuery = useGetWeighingSessionQuery(args);
  const progressQuery = useGetWeighingSessionProgressQuery(args);
  const error = sessionQuery.error ?? progressQuery.error;

  if (error || !sessionQuery.currentData || !progressQuery.currentData) {
    return (
      <RecordFallbackScreen
        title={t('weighingSessions.title')}
        query={{
          error,
          refetch: () => Promise.all([sessionQuery.refetch(), progressQuery.refetch()]),
        }}
      />
    );
  }
  return (
    <ChuteView
      key={args.sessionId}
      session={sessionQuery.currentData}
      progress={progressQuery.currentData}
    />
  );
}
