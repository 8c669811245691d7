import { compact } from 'es-toolkit';

import { t } from '@/i18n';

export const LABELS = t('reports.labels', { returnObjects: true });

export function describeUnweighedAnimals(count: number): string | null {
  return count > 0 ? t('reports.unweighed', { count }) : null;
}

export function joinNotices(...notices: (string | false | null)[]): string | null {
  return compact(notices).join(' ') || null;
}
