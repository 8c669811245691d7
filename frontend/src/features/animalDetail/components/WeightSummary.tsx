import { countDaysBetween } from '@aboio/domain/calendar';
import {
  calculateAverageDailyGain,
  convertToLiveArrobas,
  type DailyWeight,
} from '@aboio/domain/weight';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  DetailRow,
  Divider,
  MetricRow,
  MetricTile,
  Notice,
  StatusPill,
  TrendChart,
} from '@/components/ui';
import {
  formatAdg,
  formatDate,
  formatDayMonth,
  formatFixed,
  formatKg,
  formatMonthYear,
  formatNumber,
  formatShortMonth,
  formatSigned,
} from '@/i18n';
import { useToday } from '@/store';

/** Over a longer span a day or month could belong to two years. */
const MAX_DAY_COUNT_WITHOUT_YEAR = 330;
/** Over a longer span the chart has room for only one label a month. */
const MAX_DAY_COUNT_WITH_DAYS = 240;

interface WeightChartProps {
  weights: DailyWeight[];
  first: DailyWeight;
  last: DailyWeight;
}

function formatAxisLabels({ weights, first, last }: WeightChartProps): string[] {
  const dayCount = countDaysBetween(first.date, last.date);
  if (dayCount > MAX_DAY_COUNT_WITHOUT_YEAR) {
    return weights.map(({ date }) => formatMonthYear(date));
  }
  const months = weights.map(({ date }) => formatShortMonth(date));
  const needsDays = dayCount <= MAX_DAY_COUNT_WITH_DAYS && uniq(months).length < months.length;
  return needsDays ? weights.map(({ date }) => formatDayMonth(date)) : months;
}

function WeightChart({ weights, first, last }: WeightChartProps): ReactNode {
  const { t } = useTranslation();
  const gainKg = last.weightKg - first.weightKg;
  const gainPill = (
    <StatusPill
      label={formatSigned(gainKg, formatKg)}
      icon={gainKg < 0 ? 'trending-down' : 'trending-up'}
      tone={gainKg < 0 ? 'error' : 'success'}
    />
  );

  return (
    <Card title={t('animalDetail.chart.title')} accessory={gainPill}>
      <TrendChart
        labels={formatAxisLabels({ weights, first, last })}
        positions={weights.map(({ date }) => countDaysBetween(first.date, date))}
        series={[
          { name: t('weighing.labels.weight'), values: weights.map(({ weightKg }) => weightKg) },
        ]}
        formatValue={(weightKg) => formatNumber(weightKg)}
        height={104}
        accessibilityLabel={t('animalDetail.chart.description', {
          firstWeight: formatKg(first.weightKg),
          firstDate: formatDate(first.date),
          lastWeight: formatKg(last.weightKg),
          lastDate: formatDate(last.date),
        })}
      />
      <View className="-mb-4 mt-2">
        <Divider />
        <DetailRow
          label={t('animalDetail.overallGain')}
          value={formatAdg(calculateAverageDailyGain(first, last))}
        />
      </View>
    </Card>
  );
}

/** `weights` are in date order. */
export function WeightSummary({ weights }: { weights: DailyWeight[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [first] = weights;
  const last = weights.at(-1);
  const previous = weights.at(-2);
  if (!first || !last) {
    return (
      <Notice
        icon="scale"
        title={t('animalDetail.noWeightTitle')}
        message={t('animalDetail.noWeight')}
      />
    );
  }

  const gainKgPerDay = previous ? calculateAverageDailyGain(previous, last) : null;
  const isRecent = countDaysBetween(last.date, today) <= MAX_DAY_COUNT_WITHOUT_YEAR;
  return (
    <>
      <MetricRow>
        <MetricTile
          label={t('animalDetail.weightOn', {
            date: isRecent ? formatDayMonth(last.date) : formatMonthYear(last.date),
          })}
          value={formatNumber(last.weightKg)}
          unit={t('common.units.kg')}
        />
        <MetricTile
          label={t('herd.list.gain')}
          value={formatFixed(gainKgPerDay, 3)}
          color={gainKgPerDay !== null && gainKgPerDay < 0 ? 'danger' : 'primary'}
        />
        <MetricTile
          label={t('weighing.liveArrobas')}
          value={formatNumber(convertToLiveArrobas(last.weightKg))}
          unit={t('common.units.arroba')}
        />
      </MetricRow>
      {previous ? (
        <WeightChart weights={weights} first={first} last={last} />
      ) : (
        <Notice icon="trending-up" message={t('animalDetail.oneWeight')} />
      )}
    </>
  );
}
