import { STATES } from '@aboio/domain/farms';

import { t } from '@/i18n';

/** Names an IANA zone by the states that use it. */
export function formatTimeZone(timeZone: string): string {
  if (timeZone === STATES.DF.timeZone) {
    return t('farms.settings.brasiliaTime');
  }
  return Object.values(STATES)
    .filter((state) => state.timeZone === timeZone)
    .map((state) => state.name)
    .join(', ');
}
