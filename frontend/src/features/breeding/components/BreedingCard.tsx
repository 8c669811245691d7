import { canViewFieldWork } from '@aboio/domain/access';
import type { CalendarDate } from '@aboio/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, SectionErrorNotice, Text } from '@/components/ui';
import type { AnimalProps } from '@/features/herd/contributions';
import { formatDate, formatRelativeDate } from '@/i18n';
import { useActiveFarm, useActiveFarmId, useToday } from '@/store';

import { useFindFemaleQuery } from '../store/breedingApi';
import { BreedingStatusPill } from './BreedingStatusPill';

function DateFigure({ label, date }: { label: string; date: CalendarDate | null }): ReactNode {
  const today = useToday();
  return (
    <View role="group" aria-label={label} className="flex-1">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="heading">{formatDate(date)}</Text>
      {date !== null && (
        <Text variant="helper" color="secondary">
          {formatRelativeDate(date, today)}
        </Text>
      )}
    </View>
  );
}

export function BreedingCard({ animal }: AnimalProps): ReactNode {
  const { t } = useTranslation();
  const canRead = canViewFieldWork(useActiveFarm().permissions);
  const {
    currentData: female,
    error,
    refetch,
  } = useFindFemaleQuery(
    { farmId: useActiveFarmId(), animalId: animal.id, date: useToday() },
    { skip: !canRead || animal.status !== 'active' },
  );

  if (error) return <SectionErrorNotice onRetry={refetch} />;
  if (!female?.breedingStatus) return null;
  return (
    <Card
      title={t('breeding.title')}
      accessory={<BreedingStatusPill status={female.breedingStatus} />}
    >
      <View className="flex-row gap-3">
        {female.breedingStatus === 'pregnant' ? (
          <DateFigure
            label={t('breeding.labels.expectedCalving')}
            date={female.expectedCalvingDate}
          />
        ) : (
          <DateFigure label={t('breeding.labels.service')} date={female.lastServiceDate} />
        )}
        <DateFigure label={t('breeding.labels.lastCalving')} date={female.lastCalvingDate} />
      </View>
    </Card>
  );
}
