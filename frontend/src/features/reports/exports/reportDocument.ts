import { listCostCentreNodes } from '@/features/finance/repositories/costCentreRepository';
import { formatCategory } from '@/features/herd/labels';
import { formatDate, formatKg, joinDetails, t } from '@/i18n';

import {
  formatReportDates,
  type Report,
  type ReportDefinition,
  type ReportFilters,
  type ReportScope,
} from '../model';
import { loadNameLookup } from '../repositories/nameLookup';

/** A report with everything that a file says about it. */
export interface ReportDocument {
  title: string;
  farmLine: string;
  /** The dates, and each filter that is on. */
  filterLine: string;
  issueLine: string;
  method: readonly string[];
  report: Report;
}

async function describeFilters(
  scope: ReportScope,
  { filterNames }: ReportDefinition,
  filters: ReportFilters,
): Promise<string[]> {
  const getLotName = await loadNameLookup(scope, 'lots');
  const getPaddockName = await loadNameLookup(scope, 'paddocks');
  const centres = await listCostCentreNodes(scope);
  const values = {
    period: null,
    lotId: filters.lotId && getLotName(filters.lotId),
    paddockId: filters.paddockId && getPaddockName(filters.paddockId),
    category: filters.category && formatCategory(filters.category),
    costCentreId: centres.find(({ id }) => id === filters.costCentreId)?.name,
    targetWeightKg: formatKg(filters.targetWeightKg),
  };
  return filterNames
    .filter((name) => values[name])
    .map((name) => `${t(`reports.filters.${name}`)}: ${values[name]}`);
}

export async function buildReportDocument(
  scope: ReportScope,
  definition: ReportDefinition,
  filters: ReportFilters,
): Promise<ReportDocument> {
  const { farm, today } = scope;
  return {
    title: definition.texts.title,
    farmLine: joinDetails(farm.name, `${farm.city}/${farm.state}`),
    filterLine: joinDetails(
      formatReportDates(definition, filters, today),
      ...(await describeFilters(scope, definition, filters)),
    ),
    issueLine: t('reports.export.issuedOn', { date: formatDate(today) }),
    method: definition.texts.method,
    report: await definition.build(scope, filters),
  };
}
