import { compact } from 'es-toolkit';

import { t } from '@/i18n';
import type { OutputColumn, OutputSheet } from '@/spreadsheets';

import { formatHeader, type ValueFormat } from '../model';
import type { ReportDocument } from './reportDocument';

function buildColumn(header: string, format: ValueFormat): OutputColumn {
  return { ...format, header: formatHeader(header, format) };
}

/** The header and one row for each row of the table, so that it can be sorted and summed. */
export function buildTableSheet({ title, report: { table } }: ReportDocument): OutputSheet {
  return {
    name: title,
    columns: table.columns.map(({ header, format }) => buildColumn(header, format)),
    rows: table.rows.map((row) => row.values),
  };
}

export function buildSummarySheet({
  title,
  farmLine,
  filterLine,
  issueLine,
  report,
}: ReportDocument): OutputSheet {
  const kpis = [report.hero, ...report.kpis];
  return {
    name: t('reports.export.summarySheet'),
    titleLines: [...compact([title, farmLine, filterLine, issueLine, report.notice]), ''],
    columns: kpis.map(({ label, format }) => buildColumn(label, format)),
    rows: [kpis.map((kpi) => kpi.value)],
  };
}
