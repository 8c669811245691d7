import { getDateInTimeZone } from '@aboio/domain/calendar';

import type { FarmScope } from '@/database/context';
import { getFarm } from '@/database/farms';

import type { Report, ReportDefinition, ReportFilters, ReportScope } from '../model';

export async function createReportScope(scope: FarmScope): Promise<ReportScope> {
  const farm = await getFarm(scope);
  return { ...scope, farm, today: getDateInTimeZone(scope.clock.now(), farm.timeZone) };
}

export async function runReport(
  scope: FarmScope,
  definition: ReportDefinition,
  filters: ReportFilters,
): Promise<Report> {
  return definition.build(await createReportScope(scope), filters);
}
