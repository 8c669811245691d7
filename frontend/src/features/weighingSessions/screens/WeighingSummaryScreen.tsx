import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, RecordFallbackScreen, Screen, ScreenHeader } from '@/components/ui';
import { formatDate, joinDetails } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useCanRecordFieldWork } from '@/store';

import { DeleteSessionAction } from '../components/summary/DeleteSessionAction';
import { SummaryList } from '../components/summary/SummaryList';
import {
  useGetWeighingSessionSummaryQuery,
  useReopenWeighingSessionMutation,
} from '../store/weighingSessionsApi';

export function WeighingSummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farmId = useActiveFarmId();
  const { sessionId } = useRouteParams('WeighingSummary');
  const canWeigh = useCanRecordFieldWork();
  const {
    currentData: summary,
    error,
    refetch,
  } = useGetWeighingSessionSummaryQuery({ farmId, sessionId });
  const [reopenSession] = useReopenWeighingSessionMutation();
  const title = t('weighingSessions.summary.title');

  async function resumeSession(): Promise<void> {
    await reopenSession({ farmId, sessionId }).unwrap();
    navigation.popTo('Chute', { sessionId });
  }

  if (error || !summary) {
    return <RecordFallbackScreen title={title} query={{ error, refetch }} />;
  }
  const { date, lotName, endedAt } = summary.session;
  const isOpen = endedAt === null;
  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={joinDetails(lotName, formatDate(date))}
        actions={canWeigh && <DeleteSessionAction summary={summary} />}
      />
      <SummaryList summary={summary} />
      {canWeigh && (
        <ActionBar>
          <Button
            icon="scale"
            variant={isOpen ? 'primary' : 'outline'}
            label={t(
              isOpen ? 'weighingSessions.summary.resume' : 'weighingSessions.summary.reopen',
            )}
            onPress={resumeSession}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
