import { addCalendarDays, type CalendarDate, countDaysBetween } from '@aboio/domain/calendar';
import { calculateGainPerDay, convertToLiveArrobas } from '@aboio/domain/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MetricRow, MetricTile, Text } from '@/components/ui';
import {
  formatDate,
  formatFixed,
  formatKg,
  formatNumber,
  formatSigned,
  translateError,
} from '@/i18n';
import { useActiveFarmId } from '@/store';

import { useFindWeightAsOfQuery } from '../store/weighingApi';

interface WeightPreviewProps {
  animalId: string;
  date: CalendarDate;
  /** Null until the typed weight is valid. */
  weightKg: number | null;
  excludedWeighingId?: string;
}

/** What the typed weight means, against the last one of an earlier date. */
export function WeightPreview({ date, weightKg, ...ids }: WeightPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { currentData: previous, error } = useFindWeightAsOfQuery({
    farmId: useActiveFarmId(),
    date: addCalendarDays(date, -1),
    ...ids,
  });
  const gainKg = previous && weightKg !== null ? weightKg - previous.weightKg : null;
  const dayCount = previous ? countDaysBetween(previous.date, date) : 0;
  const color = gainKg !== null && gainKg < 0 ? 'danger' : 'primary';

  return (
    <View className="gap-2">
      <MetricRow>
        <MetricTile
          label={t('weighing.form.gain')}
          value={formatSigned(gainKg, formatNumber)}
          unit={t('common.units.kg')}
          color={color}
        />
        <MetricTile
          label={t('herd.list.gain')}
          value={formatFixed(calculateGainPerDay(gainKg, dayCount), 3)}
          color={color}
        />
        <MetricTile
          label={t('weighing.liveArrobas')}
          value={formatNumber(weightKg === null ? null : convertToLiveArrobas(weightKg))}
          unit={t('common.units.arroba')}
        />
      </MetricRow>
      <Text variant="helper" color={error ? 'danger' : 'secondary'}>
        {error && translateError(error)}
        {previous === null && t('weighing.form.noPrevious')}
        {previous &&
          t('weighing.form.previous', {
            weight: formatKg(previous.weightKg),
            date: formatDate(previous.date),
            count: dayCount,
          })}
      </Text>
    </View>
  );
}
