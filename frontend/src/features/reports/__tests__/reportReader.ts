import { roundToDecimals } from '@aboio/domain/numbers';

import { REPORT_DEFINITIONS } from '../definitions';
import { CLEARED_FILTERS } from '../model';
import { getReportDefinition } from '../services/catalog';
import { runReport } from '../services/runReport';

export const DEFAULT_FILTERS = {
  ...CLEARED_FILTERS,
  period: { startDate: '2027-01-01', endDate: '2027-03-15' },
  targetWeightKg: 450,
};

function roundValue(value) {
  return typeof value === 'number' ? roundToDecimals(value, 4) : value;
}

/** Runs a report, and gives its KPIs by label and its cells by column header. */
export async function readReport(phone, reportId, filters = {}) {
  const definition = getReportDefinition(REPORT_DEFINITIONS, reportId);
  const report = await runReport(phone, definition, { ...DEFAULT_FILTERS, ...filters });
  const headers = report.table.columns.map((column) => column.header);
  return {
    ...report,
    figures: Object.fromEntries(
      [report.hero, ...report.kpis].map(({ label, value }) => [label, roundValue(value)]),
    ),
    listCells: (...selectedHeaders) =>
      report.table.rows.map(({ values }) =>
        selectedHeaders.map((header) => roundValue(values[headers.indexOf(header)])),
      ),
  };
}
