import { escape } from 'es-toolkit';

import { createAxis, scaleValue, selectLabelIndexes } from '@/components/ui/charts/axis';
import { getSeriesColor, listKnownValues } from '@/components/ui/charts/series';
import { estimateTextWidthEm } from '@/components/ui/content/estimateTextWidth';
import { colors } from '@/theme';

import {
  type AxisChart,
  formatAxisValue,
  formatValue,
  type RankingChart,
  type ReportChart,
  shortenRanking,
} from '../../model';

const FONT_SIZE = 10;
const PLOT_TOP = 8;
const PLOT_HEIGHT = 150;
const AXIS_LABEL_HEIGHT = 20;
const MAX_COLUMN_WIDTH = 32;
const RANKING_ROW_HEIGHT = 25;

interface Plot {
  slotWidth: number;
  getX: (index: number) => number;
  getY: (value: number) => number;
}

function measureLabel(label: string): number {
  return (estimateTextWidthEm(label) + 1) * FONT_SIZE;
}

function renderSvg(width: number, height: number, elements: string[]): string {
  return `<svg viewBox="0 0 ${width} ${height}" font-size="${FONT_SIZE}">${elements.join('')}</svg>`;
}

function renderText(
  text: string,
  x: number,
  y: number,
  anchor = 'start',
  color = colors.text.secondary,
): string {
  return `<text x="${x}" y="${y}" text-anchor="${anchor}" fill="${color}">${escape(text)}</text>`;
}

function renderRect(x: number, y: number, width: number, height: number, color: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="2" fill="${color}"/>`;
}

function renderRanking(chart: RankingChart, width: number): string {
  const { items, note } = shortenRanking(chart);
  const maxMagnitude = Math.max(0, ...items.map((item) => Math.abs(item.value))) || 1;
  const bars = items.flatMap(({ label, value }, index) => {
    const top = index * RANKING_ROW_HEIGHT;
    const color = value < 0 ? colors.error.solid : colors.brand.primary;
    return [
      renderText(label, 0, top + FONT_SIZE, 'start', colors.text.primary),
      renderText(formatValue(value, chart.format), width, top + FONT_SIZE, 'end', color),
      renderRect(0, top + 14, width, 5, colors.surface.track),
      renderRect(0, top + 14, (width * Math.abs(value)) / maxMagnitude, 5, color),
    ];
  });
  return (
    renderSvg(width, items.length * RANKING_ROW_HEIGHT, bars) + (note ? `<span>${note}</span>` : '')
  );
}

function renderColumns({ series }: AxisChart, { slotWidth, getX, getY }: Plot): string[] {
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, (0.7 * slotWidth) / series.length);
  return series.flatMap((item, seriesIndex) =>
    item.values.map((value, index) => {
      const x = getX(index) + (seriesIndex - series.length / 2) * columnWidth;
      const y = getY(value ?? 0);
      return renderRect(
        x,
        Math.min(y, getY(0)),
        columnWidth,
        Math.abs(y - getY(0)),
        getSeriesColor(item, seriesIndex),
      );
    }),
  );
}

function renderLines({ series }: AxisChart, { getX, getY }: Plot): string[] {
  return series.flatMap((item, seriesIndex) => {
    const color = getSeriesColor(item, seriesIndex);
    const points = item.values.flatMap((value, index) =>
      value === null ? [] : { x: getX(index), y: getY(value) },
    );
    return [
      `<polyline points="${points.map(({ x, y }) => `${x},${y}`).join(' ')}" fill="none"
        stroke="${color}" stroke-width="2" stroke-dasharray="${item.isDashed ? '5 4' : 'none'}"/>`,
      ...points.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="2.5" fill="${color}"/>`),
    ];
  });
}

function renderLegend({ series }: AxisChart): string {
  const entries = series.map(
    (item, index) =>
      `<span style="color: ${getSeriesColor(item, index)}">●</span>&nbsp;${escape(item.name)}`,
  );
  return series.length > 1 ? `<p>${entries.join(' &ensp;')}</p>` : '';
}

function renderAxisChart(chart: AxisChart, width: number): string {
  const values = listKnownValues(chart.series);
  const axis = createAxis(chart.kind === 'columns' ? [...values, 0] : values);
  const axisWidth = Math.max(
    ...axis.ticks.map((tick) => measureLabel(formatAxisValue(tick, chart.format))),
  );
  const slotWidth = (width - axisWidth) / chart.labels.length;
  const plot: Plot = {
    slotWidth,
    getX: (index) => axisWidth + (index + 0.5) * slotWidth,
    getY: (value) => PLOT_TOP + PLOT_HEIGHT - scaleValue(value, axis, PLOT_HEIGHT),
  };
  const height = PLOT_TOP + PLOT_HEIGHT + AXIS_LABEL_HEIGHT;
  const labelIndexes = selectLabelIndexes(
    chart.labels.map((label, index) => ({ x: plot.getX(index), width: measureLabel(label) })),
  );
  const elements = [
    ...axis.ticks.flatMap((tick) => [
      renderText(formatAxisValue(tick, chart.format), 0, plot.getY(tick) + FONT_SIZE / 3),
      renderRect(axisWidth, plot.getY(tick), width - axisWidth, 0.7, colors.surface.border),
    ]),
    ...labelIndexes.map((index) =>
      renderText(chart.labels[index] ?? '', plot.getX(index), height - 4, 'middle'),
    ),
    ...(chart.kind === 'columns' ? renderColumns(chart, plot) : renderLines(chart, plot)),
  ];
  return renderSvg(width, height, elements) + renderLegend(chart);
}

/** Returns an inline SVG, followed by its legend or note. */
export function renderChart(chart: ReportChart, width: number): string {
  return chart.kind === 'ranking' ? renderRanking(chart, width) : renderAxisChart(chart, width);
}
