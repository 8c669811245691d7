import type { FarmScope } from '@/database/context';
import type { SharedFile } from '@/platform/files';
import type { PdfPrinter } from '@/platform/pdfPrinter';
import { CSV_MIME_TYPE, writeCsv, writeXlsx, XLSX_MIME_TYPE } from '@/spreadsheets';

import type { ReportDefinition, ReportFilters } from '../model';
import { createReportScope } from '../services/runReport';
import { buildPrintDocument } from './pdf/buildPrintDocument';
import { buildReportDocument } from './reportDocument';
import { buildSummarySheet, buildTableSheet } from './sheets';

export const EXPORT_FORMATS = ['pdf', 'xlsx', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** A phone lays out the whole document in one web view. */
export const MAX_PDF_ROW_COUNT = 2000;

interface ExportRequest {
  definition: ReportDefinition;
  filters: ReportFilters;
  format: ExportFormat;
}

export async function buildReportFile(
  farmScope: FarmScope,
  pdfPrinter: PdfPrinter,
  { definition, filters, format }: ExportRequest,
): Promise<SharedFile> {
  const scope = await createReportScope(farmScope);
  const document = await buildReportDocument(scope, definition, filters);
  const { baseName } = document;
  switch (format) {
    case 'pdf':
      return pdfPrinter.printDocument(buildPrintDocument(document), baseName);
    case 'xlsx':
      return {
        name: `${baseName}.xlsx`,
        mimeType: XLSX_MIME_TYPE,
        bytes: await writeXlsx([buildTableSheet(document), buildSummarySheet(document)]),
      };
    case 'csv':
      return {
        name: `${baseName}.csv`,
        mimeType: CSV_MIME_TYPE,
        bytes: writeCsv(buildTableSheet(document)),
      };
  }
}
