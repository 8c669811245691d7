import type { ReactNode } from 'react';

import { Card, ColumnChart, RankedBars, Text, TrendChart } from '@/components/ui';

import {
  formatAxisValue,
  formatValue,
  type RankingChart,
  type ReportChart,
  shortenRanking,
} from '../model';

const PLOT_HEIGHT = 150;

function RankingCard({ chart }: { chart: RankingChart }): ReactNode {
  const { items, note } = shortenRanking(chart);
  if (items.length === 0) {
    return null;
  }
  return (
    <Card title={chart.title}>
      {note !== null && (
        <Text variant="caption" color="muted" className="-mt-3 mb-3">
          {note}
        </Text>
      )}
      <RankedBars items={items} formatValue={(value) => formatValue(value, chart.format)} />
    </Card>
  );
}

export function ReportChartCard({ chart }: { chart: ReportChart }): ReactNode {
  if (chart.kind === 'ranking') {
    return <RankingCard chart={chart} />;
  }
  const Chart = chart.kind === 'columns' ? ColumnChart : TrendChart;
  return (
    <Card title={chart.title}>
      <Chart
        labels={chart.labels}
        series={chart.series}
        height={PLOT_HEIGHT}
        formatValue={(value) => formatAxisValue(value, chart.format)}
        accessibilityLabel={chart.title}
      />
    </Card>
  );
}
