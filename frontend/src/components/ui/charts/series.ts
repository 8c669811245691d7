import { colors } from '@/theme';

const SERIES_COLORS = [
  colors.brand.primary,
  colors.warning.solid,
  colors.info.solid,
  colors.error.solid,
  colors.surface.dark,
  colors.brand.light,
];

export interface ChartSeries {
  name: string;
  /** One value per label of the chart. Null where there is no measurement. */
  values: readonly (number | null)[];
  /** A value from `colors`. */
  color?: string;
  /** For a projection in a `TrendChart`. */
  isDashed?: boolean;
}

export interface ChartProps {
  /** The labels of the horizontal axis. Those that would overlap are left out. */
  labels: readonly string[];
  series: readonly ChartSeries[];
  /** Formats the vertical axis. */
  formatValue?: (value: number) => string;
  /** Says in words what the chart shows. */
  accessibilityLabel: string;
  height?: number;
}

export function getSeriesColor(series: ChartSeries, index: number): string {
  return series.color ?? SERIES_COLORS[index] ?? colors.neutral.solid;
}

export function listKnownValues(series: readonly ChartSeries[]): number[] {
  return series.flatMap(({ values }) => values).filter((value) => value !== null);
}
