import { canViewFieldWork } from '@aboio/domain/access';
import { countDaysBetween } from '@aboio/domain/calendar';
import { maxBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  MetricRow,
  MetricTile,
  SectionErrorNotice,
  StatusPill,
  Text,
  TrendChart,
} from '@/components/ui';
import type { AnimalProps } from '@/features/herd/contributions';
import { useHasDairyLotQuery } from '@/features/lots/store/lotsApi';
import { formatCount, formatDayMonth, formatNumber } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarm, useActiveFarmId, useCanRecordFieldWork, useToday } from '@/store';

import { useFindLactationQuery } from '../store/milkApi';

export function LactationCard({ animal }: AnimalProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farmId = useActiveFarmId();
  const today = useToday();
  const canRead = canViewFieldWork(useActiveFarm().permissions);
  const canRecord = useCanRecordFieldWork();
  const { currentData: hasDairyLot } = useHasDairyLotQuery({ farmId });
  const {
    currentData: lactation,
    error,
    refetch,
  } = useFindLactationQuery(
    { farmId, animalId: animal.id, date: animal.exitDate ?? today },
    { skip: !canRead || !hasDairyLot },
  );

  if (error) return <SectionErrorNotice onRetry={refetch} />;
  if (!lactation) return null;
  const { dailyVolumes, daysInMilk, dryOffDate } = lactation;
  const latestText = formatNumber(dailyVolumes.at(-1)?.volumeLitres);
  const peakText = formatNumber(maxBy(dailyVolumes, (day) => day.volumeLitres)?.volumeLitres);
  const unit = t('milk.units.litres');

  return (
    <>
      <MetricRow>
        <MetricTile
          label={t('milk.labels.inMilk')}
          value={formatCount(daysInMilk)}
          unit={t('milk.units.days', { count: daysInMilk ?? 0 })}
        />
        <MetricTile label={t('milk.lactation.latest')} value={latestText} unit={unit} />
        <MetricTile label={t('milk.lactation.peak')} value={peakText} unit={unit} />
      </MetricRow>
      <Card
        title={t('milk.lactation.title')}
        accessory={
          dryOffDate && (
            <StatusPill label={t('milk.lactation.dry', { date: formatDayMonth(dryOffDate) })} />
          )
        }
      >
        <View className="gap-3">
          {dailyVolumes.length > 1 ? (
            <TrendChart
              labels={dailyVolumes.map(({ date }) => formatDayMonth(date))}
              positions={dailyVolumes.map(({ date }) => countDaysBetween(today, date))}
              series={[
                {
                  name: t('milk.labels.volume'),
                  values: dailyVolumes.map(({ volumeLitres }) => volumeLitres),
                },
              ]}
              accessibilityLabel={t('milk.lactation.description', { latestText, peakText })}
            />
          ) : (
            <Text variant="helper" color="secondary">
              {t('milk.lactation.empty')}
            </Text>
          )}
          {canRecord && animal.status === 'active' && dryOffDate === null && (
            <Button
              variant="outline"
              icon="pail-outline"
              label={t('milk.lactation.record')}
              onPress={() => navigation.push('Milk', { animalId: animal.id })}
            />
          )}
        </View>
      </Card>
    </>
  );
}
