import type { CalendarDate } from '@aboio/domain/calendar';
import type { Period } from '@aboio/domain/finance';
import { getPresetPeriod, type PeriodPreset } from '@aboio/domain/reports';

import { formatPeriod } from '@/features/finance/labels';
import { formatDate, t } from '@/i18n';

import type { ReportDefinition, ReportFilters } from './reportDefinition';

/** 18 live arrobas, a common slaughter weight. */
const DEFAULT_TARGET_WEIGHT_KG = 540;

/** What the user chose. A preset stays a preset, so that it follows the date. */
export interface FilterSelection extends Omit<ReportFilters, 'period'> {
  period: PeriodPreset | Period;
}

export const CLEARED_FILTERS = {
  lotId: null,
  paddockId: null,
  category: null,
  costCentreId: null,
  accountId: null,
};

export function createDefaultSelection({
  defaultPeriod = 'cropYear',
  defaultCategory,
}: ReportDefinition): FilterSelection {
  return {
    ...CLEARED_FILTERS,
    period: defaultPeriod,
    category: defaultCategory ?? null,
    targetWeightKg: DEFAULT_TARGET_WEIGHT_KG,
  };
}

export function hasClearableFilter({
  lotId,
  paddockId,
  category,
  costCentreId,
  accountId,
}: FilterSelection): boolean {
  return [lotId, paddockId, category, costCentreId, accountId].some((value) => value !== null);
}

export function resolveFilters(
  { includesFuture }: ReportDefinition,
  selection: FilterSelection,
  today: CalendarDate,
): ReportFilters {
  const { startDate, endDate } =
    typeof selection.period === 'string'
      ? getPresetPeriod(selection.period, today)
      : selection.period;
  return {
    ...selection,
    period: { startDate, endDate: endDate > today && !includesFuture ? today : endDate },
  };
}

/** The period of a report that has one, and otherwise the date of its snapshot. */
export function formatReportDates(
  { filterNames }: ReportDefinition,
  { period }: ReportFilters,
  today: CalendarDate,
): string {
  return filterNames.includes('period')
    ? formatPeriod(period)
    : t('reports.periods.snapshot', { date: formatDate(today) });
}
