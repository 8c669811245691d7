import { colors } from '@/theme';

import { CELL_PADDING_EM, LINE_HEIGHT, type PageLayout, ROW_PADDING } from './pageLayout';

export function buildStyleSheet({ page, fontSize }: PageLayout): string {
  const { brand, surface, text, error, info, tag } = colors;
  return `
    @page { size: ${page.width}pt ${page.height}pt; margin: ${page.margin}pt; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
    body {
      color: ${text.primary};
      font: 10px/14px Inter, -apple-system, Roboto, sans-serif;
      -webkit-text-size-adjust: none;
    }
    section + section { page-break-before: always; }
    header {
      display: flex; justify-content: space-between; gap: 24px; padding: 14px 18px;
      border-radius: 12px; background: ${brand.header}; color: ${brand.tint}; font-size: 11px;
    }
    h1 { color: ${text.inverse}; font-size: 22px; line-height: 30px; }
    h2 { font-size: 12px; line-height: 16px; }
    .wordmark { color: ${tag.fill}; font-size: 18px; font-weight: 800; line-height: 20px; }
    .summary { display: flex; gap: 8px; margin: 8px 0; }
    .kpis { display: flex; flex: 2; flex-wrap: wrap; gap: 8px; }
    .card {
      display: flex; flex: 1 1 40%; flex-direction: column; justify-content: center;
      padding: 8px 12px; border: 1px solid ${surface.border}; border-radius: 12px;
    }
    .card span { color: ${text.secondary}; }
    .card b { font-size: 14px; line-height: 20px; white-space: nowrap; }
    .hero { flex-basis: 100%; border-color: ${brand.soft}; background: ${brand.subtle}; }
    .hero h2 { color: ${brand.primary}; font-size: 10px; text-transform: uppercase; }
    .hero b { font-size: 24px; line-height: 32px; }
    .chart { flex: 3; gap: 6px; justify-content: flex-start; padding: 12px; }
    .chart svg { width: 100%; max-height: 210px; overflow: visible; }
    .notice { margin-bottom: 8px; padding: 6px 12px; border-radius: 8px; background: ${info.tint}; }
    .method { color: ${text.secondary}; font-size: 9px; line-height: 12px; }
    .caption { display: flex; justify-content: space-between; gap: 24px; padding: 10px 0 6px; }
    .caption span, footer { color: ${text.muted}; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; }
    th, td {
      padding: ${ROW_PADDING}px ${CELL_PADDING_EM}em; font-size: ${fontSize}px;
      line-height: ${LINE_HEIGHT}px; text-align: left; overflow-wrap: anywhere;
    }
    th { background: ${brand.tint}; color: ${brand.header}; vertical-align: bottom; }
    tr { page-break-inside: avoid; }
    tr:nth-child(even) td { background: ${surface.page}; }
    .date { text-align: center; }
    .number, .currency, .percent { font-variant-numeric: tabular-nums; text-align: right; }
    .negative { color: ${error.solid}; }
    footer {
      display: flex; justify-content: space-between; margin-top: 6px; padding-top: 6px;
      border-top: 1px solid ${surface.border}; font-size: 9px;
    }`;
}
