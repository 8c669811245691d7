import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCompactNumber } from '@/i18n';
import { typography } from '@/theme';

import { estimateTextWidthEm } from '../content/estimateTextWidth';
import { Text, type TextProps } from '../content/Text';
import { type Axis, scaleValue, selectLabelIndexes } from './axis';
import { type ChartProps, type ChartSeries, getSeriesColor } from './series';

const LABEL_GAP = 6;

/** The frame draws the axes in the app's type, and gifted-charts draws only the data. */
export const PLOT_ONLY_PROPS = {
  hideAxesAndRules: true,
  disableScroll: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  yAxisExtraHeight: 10,
  endSpacing: 0,
};

const styles = StyleSheet.create({
  plot: { top: -PLOT_ONLY_PROPS.yAxisExtraHeight, pointerEvents: 'none' },
});

export interface Plot {
  width: number;
  height: number;
}

interface ChartFrameProps extends ChartProps {
  axis: Axis;
  getX: (index: number, plot: Plot) => number;
  renderPlot: (plot: Plot) => ReactNode;
}

function estimateLabelWidth(labels: readonly string[]): number {
  return Math.max(0, ...labels.map(estimateTextWidthEm)) * typography.caption.fontSize + LABEL_GAP;
}

function AxisLabel(props: TextProps): ReactNode {
  return (
    <Text variant="caption" weight="regular" color="muted" allowFontScaling={false} {...props} />
  );
}

function Legend({ series }: { series: readonly ChartSeries[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1 pt-3">
      {series.map((item, index) => (
        <View key={index} className="flex-row items-center gap-1.5">
          <View
            className="h-2.5 w-2.5 rounded-full"
            style={{ backgroundColor: getSeriesColor(item, index) }}
          />
          <Text variant="caption" color="secondary">
            {item.name}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ChartFrame({
  labels,
  series,
  formatValue = formatCompactNumber,
  accessibilityLabel,
  height = 120,
  axis,
  getX,
  renderPlot,
}: ChartFrameProps): ReactNode {
  const [frameWidth, setFrameWidth] = useState(0);
  const axisWidth = estimateLabelWidth(axis.ticks.map((tick) => formatValue(tick)));
  const labelWidth = estimateLabelWidth(labels);
  const plot = { width: frameWidth - axisWidth, height };
  const labelIndexes = selectLabelIndexes(
    labels.map((label, index) => ({ x: getX(index, plot), width: estimateLabelWidth([label]) })),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}
    >
      <View className="mb-6 mt-2" style={{ height }}>
        {axis.ticks.map((tick) => (
          <View
            key={tick}
            className="absolute inset-x-0 -mb-2 h-4 flex-row items-center"
            style={{ bottom: scaleValue(tick, axis, height) }}
          >
            <AxisLabel style={{ minWidth: axisWidth }}>{formatValue(tick)}</AxisLabel>
            <View
              className={
                tick === 0 ? 'h-px flex-1 bg-surface-outline' : 'h-px flex-1 bg-surface-divider'
              }
            />
          </View>
        ))}
        {plot.width > 0 && (
          <View className="absolute inset-y-0 right-0" style={{ left: axisWidth }}>
            <View className="absolute inset-x-0" style={styles.plot}>
              {renderPlot(plot)}
            </View>
            {labelIndexes.map((index) => (
              <AxisLabel
                key={index}
                className="absolute text-center"
                style={{
                  top: height + 8,
                  left: getX(index, plot) - labelWidth / 2,
                  width: labelWidth,
                }}
              >
                {labels[index]}
              </AxisLabel>
            ))}
          </View>
        )}
      </View>
      {series.length > 1 && <Legend series={series} />}
    </View>
  );
}
