import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { colors } from '@/theme';

import { createAxis, scaleValue } from './axis';
import { ChartFrame, type Plot, PLOT_ONLY_PROPS } from './ChartFrame';
import { type ChartProps, type ChartSeries, getSeriesColor, listKnownValues } from './series';

const EDGE_PADDING = 14;
const MARKER_SIZE = 10;
const MAX_MARKER_COUNT = 14;
const MAX_MARKED_SERIES_COUNT = 3;

/** gifted-charts clips at its baseline, which would cut a marker on the lowest rule in half. */
const BOTTOM_PADDING = 6;

interface TrendChartProps extends ChartProps {
  /** An ascending position for each label, such as a day number. The default is even spacing. */
  positions?: readonly number[];
}

/** Lines over time. The area under a single series is filled. */
export function TrendChart({ positions, ...chartProps }: TrendChartProps): ReactNode {
  const { labels, series } = chartProps;
  const axis = createAxis(listKnownValues(series));
  // Among many lines, only a lone point keeps its marker, without which it would not show.
  const maxMarkerCount = series.length > MAX_MARKED_SERIES_COUNT ? 1 : MAX_MARKER_COUNT;

  function getOffset(index: number): number {
    return (positions?.[index] ?? index) - (positions?.[0] ?? 0);
  }

  function getX(index: number, plot: Plot): number {
    const span = getOffset(labels.length - 1);
    const fraction = span === 0 ? 0.5 : getOffset(index) / span;
    return EDGE_PADDING + fraction * (plot.width - 2 * EDGE_PADDING);
  }

  function renderLine(line: ChartSeries, lineIndex: number, plot: Plot): ReactNode {
    const color = getSeriesColor(line, lineIndex);
    const points = line.values.flatMap((value, index) =>
      value === null ? [] : [{ x: getX(index, plot), y: scaleValue(value, axis, plot.height) }],
    );
    const [firstPoint] = points;
    const lastPoint = points.at(-1);
    if (!firstPoint || !lastPoint) {
      return null;
    }
    return (
      <View key={lineIndex} className="absolute inset-x-0 top-0">
        <LineChart
          {...PLOT_ONLY_PROPS}
          width={plot.width}
          height={plot.height + BOTTOM_PADDING}
          data={points.map(({ x, y }, index) => ({
            value: y + BOTTOM_PADDING,
            spacing: (points[index + 1]?.x ?? plot.width) - x,
          }))}
          initialSpacing={firstPoint.x}
          // The area's right edge is computed from this mean spacing.
          spacing={(lastPoint.x - firstPoint.x) / Math.max(1, points.length - 1)}
          maxValue={plot.height + BOTTOM_PADDING}
          color={color}
          thickness={2.5}
          strokeDashArray={line.isDashed ? [6, 5] : undefined}
          areaChart={series.length === 1}
          startFillColor={line.color ?? colors.brand.light}
          endFillColor={line.color ?? colors.brand.light}
          startOpacity={0.26}
          endOpacity={0.02}
          hideDataPoints={points.length > maxMarkerCount}
          dataPointsWidth={MARKER_SIZE}
          dataPointsHeight={MARKER_SIZE}
          customDataPoint={() => (
            <View
              className="rounded-full border-2 bg-surface-card"
              style={{ width: MARKER_SIZE, height: MARKER_SIZE, borderColor: color }}
            />
          )}
        />
      </View>
    );
  }

  return (
    <ChartFrame
      {...chartProps}
      axis={axis}
      getX={getX}
      renderPlot={(plot) => series.map((line, index) => renderLine(line, index, plot))}
    />
  );
}
