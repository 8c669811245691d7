import { DEFAULT_SESSION_SETTINGS } from '@aboio/domain/weighingSessions';
import { pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFallbackScreen } from '@/components/ui';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useSeenVersion } from '@/store';

import { SessionForm } from '../components/setup/SessionForm';
import {
  useFindOwnWeighingSessionQuery,
  useGetWeighingSessionQuery,
  useStartWeighingSessionMutation,
  useUpdateWeighingSessionMutation,
} from '../store/weighingSessionsApi';

const PREFERENCE_NAMES = ['isAutoSaveEnabled', 'isWeightSpoken'] as const;

/** Starts with the preferences of the user's last session. */
function NewSessionForm({ lotId }: { lotId: string | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farmId = useActiveFarmId();
  const { currentData: lastSession, error, refetch } = useFindOwnWeighingSessionQuery({ farmId });
  const [startSession] = useStartWeighingSessionMutation();
  const title = t('weighingSessions.setup.title');

  if (lastSession === undefined) {
    return <RecordFallbackScreen title={title} query={{ error, refetch }} />;
  }
  const preferences = pick(lastSession ?? DEFAULT_SESSION_SETTINGS, PREFERENCE_NAMES);
  return (
    <SessionForm
      title={title}
      submitLabel={t('weighingSessions.setup.start')}
      initialSettings={{ ...preferences, lotId, draftRanges: [] }}
      onSubmit={async (settings) => {
        const sessionId = await startSession({ ...settings, farmId }).unwrap();
        navigation.replace('Chute', { sessionId });
      }}
    />
  );
}

function EditSessionForm({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farmId = useActiveFarmId();
  const {
    currentData: session,
    error,
    refetch,
  } = useGetWeighingSessionQuery({ farmId, sessionId });
  const seenVersion = useSeenVersion();
  const [updateSession] = useUpdateWeighingSessionMutation();
  const title = t('weighingSessions.setup.editTitle');

  if (!session) {
    return <RecordFallbackScreen title={title} query={{ error, refetch }} />;
  }
  const draftRanges = session.draftRanges.map(({ minKg, lotId }) => ({ minKg, lotId }));
  return (
    <SessionForm
      title={title}
      submitLabel={t('common.actions.save')}
      initialSettings={{ ...pick(session, PREFERENCE_NAMES), lotId: session.lotId, draftRanges }}
      onSubmit={async (_settings, changedSettings) => {
        await updateSession({ ...changedSettings, farmId, seenVersion, sessionId }).unwrap();
        navigation.goBack();
      }}
    />
  );
}

export function WeighingSetupScreen(): ReactNode {
  const { sessionId, lotId = null } = useRouteParams('WeighingSetup') ?? {};
  return sessionId ? <EditSessionForm sessionId={sessionId} /> : <NewSessionForm lotId={lotId} />;
}
