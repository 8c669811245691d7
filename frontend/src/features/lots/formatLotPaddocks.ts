import { formatPaddockName } from '@/features/herd/labels';
import { t } from '@/i18n';

import type { LotSummary } from './repositories/lotRepository';

/** `Pasto 4` or `3 piquetes` */
export function formatLotPaddocks({ groups }: LotSummary): string | undefined {
  const names = groups.flatMap(({ paddockName }) => paddockName ?? []).map(formatPaddockName);
  return names.length > 1 ? t('paddocks.count', { count: names.length }) : names[0];
}
