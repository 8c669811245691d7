import { canView, type Permissions } from '@aboio/domain/access';
import { normalizeText } from '@aboio/domain/text';
import { sortBy } from 'es-toolkit';

import { t } from '@/i18n';

import { REPORT_GROUPS, type ReportDefinition, type ReportGroup } from '../model';

export function canViewReportGroup(permissions: Permissions, group: ReportGroup): boolean {
  return (
    canView(permissions, 'reports') && (group !== 'finance' || canView(permissions, 'finance'))
  );
}

function matchesSearch({ group, texts }: ReportDefinition, searchText: string): boolean {
  const reportText = normalizeText(
    [texts.title, texts.question, texts.keywords, t(`reports.groups.${group}`)].join(' '),
  );
  return normalizeText(searchText)
    .split(' ')
    .every((word) => reportText.includes(word));
}

/** Returns the reports that the member may see and that have every word of `searchText`, by group. */
export function listCatalog(
  definitions: readonly ReportDefinition[],
  permissions: Permissions,
  searchText: string,
): ReportDefinition[] {
  const matches = definitions.filter(
    (definition) =>
      canViewReportGroup(permissions, definition.group) && matchesSearch(definition, searchText),
  );
  return sortBy(matches, [({ group }) => REPORT_GROUPS.indexOf(group)]);
}

export function getReportDefinition(
  definitions: readonly ReportDefinition[],
  reportId: string,
): ReportDefinition {
  const definition = definitions.find(({ id }) => id === reportId);
  if (!definition) {
    throw new RangeError(`reportId must be the id of a report, received ${reportId}`);
  }
  return definition;
}
