import { listAccountBalances } from '@/features/finance/repositories/accountRepository';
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

/** With the dates and the extension, this many two-byte characters fit a 255-byte file name. */
const MAX_NAME_PREFIX_LENGTH = 110;

/** A report with everything that a file says about it. */
export interface ReportDocument {
  title: string;
  /** The file name without its extension. It tells apart the files of two periods or lots. */
  baseName: string;
  farmLine: string;
  /** The dates, and each filter that is on. */
  filterLine: string;
  issueLine: string;
  method: readonly string[];
  report: Report;
}

/** Returns the label and the value of each filter that is on, but for the period. */
async function describeFilters(
  scope: ReportScope,
  { filterNames }: ReportDefinition,
  filters: ReportFilters,
): Promise<{ label: string; value: string }[]> {
  const getLotName = await loadNameLookup(scope, 'lots');
  const getPaddockName = await loadNameLookup(scope, 'paddocks');
  const centres = await listCostCentreNodes(scope);
  const accounts = await listAccountBalances(scope);
  const values = {
    period: null,
    lotId: filters.lotId && getLotName(filters.lotId),
    paddockId: filters.paddockId && getPaddockName(filters.paddockId),
    category: filters.category && formatCategory(filters.category),
    costCentreId: centres.find(({ id }) => id === filters.costCentreId)?.name,
    accountId: accounts.find(({ id }) => id === filters.accountId)?.name,
    targetWeightKg: formatKg(filters.targetWeightKg),
  };
  return filterNames.flatMap((name) => {
    const value = values[name];
    return value ? { label: t(`reports.filters.${name}`), value } : [];
  });
}

export async function buildReportDocument(
  scope: ReportScope,
  definition: ReportDefinition,
  filters: ReportFilters,
): Promise<ReportDocument> {
  const { farm, today } = scope;
  const { title, method } = definition.texts;
  const activeFilters = await describeFilters(scope, definition, filters);
  const sortableDates = definition.filterNames.includes('period')
    ? t('finance.period.range', { ...filters.period })
    : today;
  const namePrefix = [title, farm.name, ...activeFilters.map(({ value }) => value)].join(' - ');
  return {
    title,
    baseName: `${namePrefix.slice(0, MAX_NAME_PREFIX_LENGTH)} - ${sortableDates}`,
    farmLine: joinDetails(farm.name, `${farm.city}/${farm.state}`),
    filterLine: joinDetails(
      formatReportDates(definition, filters, today),
      ...activeFilters.map(({ label, value }) => `${label}: ${value}`),
    ),
    issueLine: t('reports.export.issuedOn', { date: formatDate(today) }),
    method,
    report: await definition.build(scope, filters),
  };
}
