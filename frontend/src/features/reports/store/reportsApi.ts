import { listContributions } from '@/registry/feature';
import { appApi, createTableTags } from '@/store/appApi';
import { defineFarmMutation, defineFarmQuery, type FarmEndpointContext } from '@/store';

import { buildReportFile, type ExportFormat } from '../exports/buildReportFile';
import type { Report, ReportDefinition, ReportFilters } from '../model';
import { FINANCE_REPORT_TABLES } from '../repositories/ledgerRepository';
import { PRODUCTION_TABLES } from '../repositories/productionRepository';
import { buildSourceTable } from '../services/buildSourceTable';
import { getReportDefinition } from '../services/catalog';
import { getFarmOverview } from '../services/getFarmOverview';
import { runReport } from '../services/runReport';

interface ReportArgs {
  reportId: string;
  filters: ReportFilters;
}

function getDefinition({ features }: FarmEndpointContext, reportId: string): ReportDefinition {
  return getReportDefinition(listContributions(features, 'reports'), reportId);
}

async function loadReport(
  context: FarmEndpointContext,
  { reportId, filters }: ReportArgs & Pick<ReportDefinition, 'tableNames'>,
): Promise<Report> {
  // Immer skips a frozen object, and would otherwise walk every cell to freeze it.
  return Object.freeze(await runReport(context, getDefinition(context, reportId), filters));
}

async function shareReport(
  context: FarmEndpointContext,
  { reportId, filters, format }: ReportArgs & { format: ExportFormat },
): Promise<void> {
  const { files, pdfPrinter } = context.services;
  const definition = getDefinition(context, reportId);
  await files.shareFile(
    await buildReportFile(context, pdfPrinter, { definition, filters, format }),
  );
}

export const {
  useGetReportQuery,
  useGetReportSourcesQuery,
  useGetFarmOverviewQuery,
  useShareReportMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    getReport: build.query({
      ...defineFarmQuery(loadReport, []),
      providesTags: (_report, _error, { tableNames }) => createTableTags(['farms', ...tableNames]),
      // A report may hold the whole herd, so it is neither compared nor kept for each filter.
      structuralSharing: false,
      keepUnusedDataFor: 0,
    }),
    getReportSources: build.query(defineFarmQuery(buildSourceTable, FINANCE_REPORT_TABLES)),
    getFarmOverview: build.query(defineFarmQuery(getFarmOverview, PRODUCTION_TABLES)),
    shareReport: build.mutation(defineFarmMutation(shareReport)),
  }),
});
