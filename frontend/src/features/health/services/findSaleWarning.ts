import { getReleaseDate } from '@aboio/domain/health';
import { groupBy, sortBy } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import type { MovementWarning } from '@/features/movements/contributions';
import type { MovementDraft } from '@/features/movements/movementDraft';
import { formatDate, t } from '@/i18n';

import { listAnimalWithdrawals } from '../repositories/withdrawalRepository';

export async function findSaleWarning(
  scope: FarmScope,
  draft: MovementDraft,
): Promise<MovementWarning | null> {
  if (draft.reason !== 'sale') {
    return null;
  }
  const releases = (await listAnimalWithdrawals(scope, draft)).flatMap(({ tag, meatEndDate }) =>
    meatEndDate === null ? [] : { tag, date: getReleaseDate(meatEndDate) },
  );
  if (releases.length === 0) {
    return null;
  }
  const releasesByDate = groupBy(sortBy(releases, ['date']), ({ date }) => date);
  const paragraphs = Object.entries(releasesByDate).map(([date, animals]) =>
    t('health.saleWarning.release', {
      count: animals.length,
      date: formatDate(date),
      tags: animals.map(({ tag }) => tag).join(', '),
    }),
  );
  return {
    title: t('health.withdrawal.count', { count: releases.length }),
    message: [t('health.saleWarning.message'), ...paragraphs].join('\n\n'),
  };
}
