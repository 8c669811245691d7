import { SYNCED_TABLES } from '@aboio/domain/sync';

import { listContributions } from '@/registry/feature';
import { appApi, defineFarmMutation, defineFarmQuery, type FarmEndpointContext } from '@/store';

import { FIRST_STEPS } from '../firstSteps';
import { listCompletedStepTables } from '../repositories/firstStepsRepository';
import { exportFarm, type ExportOptions, listExportTables } from '../services/exportFarm';

interface ExportContent {
  label: string;
  tableName: string;
  recordCount: number;
}

async function listExportContents(context: FarmEndpointContext): Promise<ExportContent[]> {
  const tables = await listExportTables(
    context,
    listContributions(context.features, 'tableDescribers'),
  );
  return tables.map(({ describer: { table, label }, recordCount }) => ({
    tableName: table.name,
    label,
    recordCount,
  }));
}

async function shareFarmExport(
  context: FarmEndpointContext,
  options: ExportOptions,
): Promise<void> {
  const describers = listContributions(context.features, 'tableDescribers');
  await context.services.files.shareFile(await exportFarm(context, describers, options));
}

export const {
  useListCompletedStepTablesQuery,
  useListExportContentsQuery,
  useShareFarmExportMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    listCompletedStepTables: build.query(
      defineFarmQuery(
        listCompletedStepTables,
        FIRST_STEPS.map((step) => step.tableName),
      ),
    ),
    listExportContents: build.query(
      defineFarmQuery(listExportContents, ['farms', ...SYNCED_TABLES.map((table) => table.name)]),
    ),
    shareFarmExport: build.mutation(defineFarmMutation(shareFarmExport)),
  }),
});
