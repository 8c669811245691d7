import { escape } from 'es-toolkit';

import { joinDetails, t } from '@/i18n';
import type { PrintDocument } from '@/platform/pdfPrinter';

import {
  formatBareValue,
  formatHeader,
  formatValue,
  isNegative,
  type Kpi,
  type ReportColumn,
} from '../../model';
import type { ReportDocument } from '../reportDocument';
import { buildStyleSheet } from './buildStyleSheet';
import { layOutPages, type PageLayout } from './pageLayout';
import { renderChart } from './renderChart';

/** The most that the title, the KPIs with the chart, the notice and the method take, in pixels. */
const SUMMARY_HEIGHT = 440;
const CHART_WIDTH_PER_PAGE_POINT = 0.68;

function renderFigure({ value, format }: Kpi): string {
  return `<b class="${isNegative(value) ? 'negative' : ''}">${escape(formatValue(value, format))}</b>`;
}

function renderSummary(
  { title, farmLine, filterLine, method, report }: ReportDocument,
  { page }: PageLayout,
): string {
  const { hero, kpis, chart, notice } = report;
  const cards = kpis.map(
    (kpi) => `<div class="card"><span>${escape(kpi.label)}</span>${renderFigure(kpi)}</div>`,
  );
  return `
    <header>
      <div><p>${escape(farmLine)}</p><h1>${escape(title)}</h1><p>${escape(filterLine)}</p></div>
      <p class="wordmark">${t('common.appName')}</p>
    </header>
    <div class="summary">
      <div class="kpis">
        <div class="card hero">
          <h2>${escape(hero.label)}</h2>
          ${renderFigure(hero)}
          <span>${escape(hero.caption ?? '')}</span>
        </div>
        ${cards.join('')}
      </div>
      <div class="card chart">
        <h2>${escape(chart.title)}</h2>
        ${renderChart(chart, page.width * CHART_WIDTH_PER_PAGE_POINT)}
      </div>
    </div>
    ${notice ? `<p class="notice">${escape(notice)}</p>` : ''}
    <p class="method"><b>${t('reports.method')}.</b> ${escape(method.join(' '))}</p>`;
}

function renderRow(tagName: 'th' | 'td', cells: string[], columns: ReportColumn[]): string {
  const elements = columns.map(({ format: { type } }, index) => {
    const attribute = type === 'text' ? '' : ` class="${type}"`;
    return `<${tagName}${attribute}>${escape(cells[index] ?? '')}</${tagName}>`;
  });
  return `<tr>${elements.join('')}</tr>`;
}

/** Builds an A4 document: the summary, then the table with its header on every page. */
export function buildPrintDocument(document: ReportDocument): PrintDocument {
  const { title, columns, rows } = document.report.table;
  const headers = columns.map(({ header, format }) => formatHeader(header, format));
  const cellRows = rows.map(({ values }) =>
    columns.map(({ format }, index) => formatBareValue(values[index] ?? null, format)),
  );
  const layout = layOutPages(headers, cellRows, SUMMARY_HEIGHT);
  const columnElements = layout.columnFractions.map(
    (fraction) => `<col style="width: ${100 * fraction}%">`,
  );

  function renderTable(pageRows: string[][]): string {
    return `
      <div class="caption">
        <h2>${escape(title)}</h2><span>${t('reports.rowCount', { count: rows.length })}</span>
      </div>
      <table>
        <colgroup>${columnElements.join('')}</colgroup>
        <thead>${renderRow('th', headers, columns)}</thead>
        <tbody>${pageRows.map((cells) => renderRow('td', cells, columns)).join('')}</tbody>
      </table>`;
  }

  const pages = layout.pages.map(
    (pageRows, index) => `
      <section>
        ${index === 0 ? renderSummary(document, layout) : ''}
        ${pageRows.length > 0 ? renderTable(pageRows) : ''}
        <footer>
          <span>${escape(joinDetails(document.title, document.farmLine, document.issueLine))}</span>
          <span>${t('reports.export.page', { pageNumber: index + 1, pageCount: layout.pages.length })}</span>
        </footer>
      </section>`,
  );
  const html = `<!doctype html>
    <html lang="pt-BR">
      <head>
        <meta charset="utf-8">
        <title>${escape(document.title)}</title>
        <style>${buildStyleSheet(layout)}</style>
      </head>
      <body>${pages.join('')}</body>
    </html>`;
  return { html, page: layout.page };
}
