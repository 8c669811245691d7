import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionErrorNotice } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useToday } from '@/store';

import { formatRoundProgress } from '../labels';
import { useGetTroughRoundQuery } from '../store/readingsApi';

/** Renders nothing on a farm whose lots have no animals. */
export function TroughRoundLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // A covered screen stays mounted, and this query would otherwise run after each weighing.
  const {
    data: round,
    error,
    refetch,
  } = useGetTroughRoundQuery(
    { farmId: useActiveFarmId(), today: useToday() },
    { skip: !useIsFocused() },
  );

  if (error) return <SectionErrorNotice onRetry={refetch} />;
  if (!round || round.pending.length + round.completed.length === 0) return null;
  return (
    <RowGroup>
      <ListRow
        icon={round.pending.length === 0 ? 'checkmark-done' : 'footsteps-outline'}
        title={t('readings.round.title')}
        subtitle={formatRoundProgress(round)}
        onPress={() => navigation.navigate('TroughRound')}
      />
    </RowGroup>
  );
}
