import type { CalendarDate } from '@aboio/domain/calendar';
import type { WeighingSession } from '@aboio/domain/weighingSessions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionErrorNotice } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useCanRecordFieldWork } from '@/store';

import { useListSessionTreatmentsQuery } from '../store/healthApi';
import { TreatmentRow } from './TreatmentRow';

export function SessionTreatments({
  sessionId,
  date,
}: {
  sessionId: string;
  date?: CalendarDate;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canRecord = useCanRecordFieldWork();
  const {
    currentData: treatments,
    error,
    refetch,
  } = useListSessionTreatmentsQuery({ farmId: useActiveFarmId(), sessionId });

  if (error) return <SectionErrorNotice onRetry={refetch} />;
  if (!treatments) return null;
  return (
    <RowGroup>
      {treatments.map((treatment) => (
        <TreatmentRow key={treatment.id} treatment={treatment} />
      ))}
      {canRecord && (
        <ListRow
          icon={treatments.length > 0 ? 'add' : 'needle'}
          title={t(treatments.length > 0 ? 'health.session.addAnother' : 'health.treat')}
          subtitle={t('health.session.scope')}
          onPress={() => navigation.navigate('TreatmentForm', { sessionId, date })}
        />
      )}
    </RowGroup>
  );
}

export function SessionSummaryTreatments({ session }: { session: WeighingSession }): ReactNode {
  return <SessionTreatments sessionId={session.id} date={session.date} />;
}
