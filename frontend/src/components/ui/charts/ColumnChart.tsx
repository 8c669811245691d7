import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { createAxis, scaleValue } from './axis';
import { ChartFrame, type Plot, PLOT_ONLY_PROPS } from './ChartFrame';
import { type ChartProps, getSeriesColor, listKnownValues } from './series';

const MAX_BAR_WIDTH = 36;
const FILLED_SLOT_FRACTION = 0.7;

/** Vertical bars from zero. Several series are drawn side by side above each label. */
export function ColumnChart(chartProps: ChartProps): ReactNode {
  const { labels, series } = chartProps;
  const values = listKnownValues(series);
  // gifted-charts needs a section above zero even when every value is negative.
  const axis = createAxis([...values, 0, values.some((value) => value > 0) ? 0 : 1]);

  function renderBars(plot: Plot): ReactNode {
    const slotWidth = plot.width / labels.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, (slotWidth * FILLED_SLOT_FRACTION) / series.length);
    const slotGap = slotWidth - barWidth * series.length;
    const zeroY = scaleValue(0, axis, plot.height);
    const bars = labels.flatMap((_label, labelIndex) =>
      series.map((item, seriesIndex) => ({
        value: scaleValue(item.values[labelIndex] ?? 0, axis, plot.height) - zeroY,
        frontColor: getSeriesColor(item, seriesIndex),
        spacing: seriesIndex === series.length - 1 ? slotGap : 0,
      })),
    );
    // gifted-charts applies `initialSpacing` twice, so a margin centers the bars.
    return (
      <View style={{ marginLeft: slotGap / 2 }}>
        <BarChart
          {...PLOT_ONLY_PROPS}
          disablePress
          data={bars}
          width={plot.width}
          height={plot.height - zeroY}
          maxValue={plot.height - zeroY}
          mostNegativeValue={-zeroY}
          noOfSections={axis.ticks.filter((tick) => tick > 0).length}
          noOfSectionsBelowXAxis={axis.ticks.filter((tick) => tick < 0).length}
          initialSpacing={0}
          barWidth={barWidth}
          barBorderTopLeftRadius={4}
          barBorderTopRightRadius={4}
        />
      </View>
    );
  }

  return (
    <ChartFrame
      {...chartProps}
      axis={axis}
      getX={(index, plot) => ((index + 0.5) * plot.width) / labels.length}
      renderPlot={renderBars}
    />
  );
}
