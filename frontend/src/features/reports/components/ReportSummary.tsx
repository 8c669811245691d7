import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';

import { HeroMetric, ListRow, MetricRow, MetricTile, Notice, RowGroup } from '@/components/ui';
import type { ForegroundColor } from '@/theme';

import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { usePushLink } from '../hooks/usePushLink';
import { formatBareValue, getValueUnit, isNegative, type Kpi, type Report } from '../model';
import { ReportChartCard } from './ReportChartCard';

interface MetricProps {
  label: string;
  value: string;
  unit?: string;
  color?: ForegroundColor;
}

function getMetricProps({ label, value, format }: Kpi): MetricProps {
  return {
    label,
    value: formatBareValue(value, format),
    unit: getValueUnit(value, format),
    color: isNegative(value) ? 'danger' : undefined,
  };
}

export function ReportSummary({ report }: { report: Report }): ReactNode {
  const { hero, kpis, notice, chart, links = [] } = report;
  const pushLink = usePushLink();
  const isNarrow = useIsNarrowScreen();
  const hasMoney = kpis.some((kpi) => kpi.format.type === 'currency');
  const tileRows = chunk(kpis, isNarrow || hasMoney || kpis.length === 4 ? 2 : 3);

  return (
    <>
      <HeroMetric {...getMetricProps(hero)} caption={hero.caption} />
      {tileRows.map((rowKpis, rowIndex) => (
        <MetricRow key={rowIndex}>
          {rowKpis.map((kpi) => (
            <MetricTile key={kpi.label} {...getMetricProps(kpi)} />
          ))}
        </MetricRow>
      ))}
      {notice && <Notice message={notice} />}
      <ReportChartCard chart={chart} />
      <RowGroup>
        {links.map(({ link, ...rowProps }) => (
          <ListRow key={rowProps.title} {...rowProps} onPress={() => pushLink(link)} />
        ))}
      </RowGroup>
    </>
  );
}
