import type { ChartSeries, IconName } from '@/components/ui';
import type { RouteLink } from '@/navigation/routes';

import type { ReportTable } from './reportTable';
import type { ReportValue, ValueFormat } from './valueFormat';

export interface Kpi {
  label: string;
  value: ReportValue;
  format: ValueFormat;
}

/** Horizontal bars, for named items. Of many items, only the first and last few are drawn. */
export interface RankingChart {
  kind: 'ranking';
  title: string;
  format: ValueFormat;
  items: { label: string; value: number }[];
}

/** Columns for counts and sums per band or month, and lines for a measure over time. */
export interface AxisChart {
  kind: 'columns' | 'lines';
  title: string;
  format: ValueFormat;
  labels: string[];
  series: ChartSeries[];
}

export type ReportChart = RankingChart | AxisChart;

interface ReportLink {
  title: string;
  subtitle: string;
  icon: IconName;
  link: RouteLink;
}

/** What the screen and the three exporters show. Redux holds it, so it is serializable. */
export interface Report {
  hero: Kpi & { caption?: string };
  kpis: Kpi[];
  /** What the figures leave out, such as animals with no weight. */
  notice?: string | null;
  chart: ReportChart;
  links?: ReportLink[];
  /** With no rows, the screen shows the empty state in place of the whole report. */
  table: ReportTable;
}
