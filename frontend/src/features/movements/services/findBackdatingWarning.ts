import type { FarmScope } from '@/database/context';
import { formatDate, t } from '@/i18n';

import type { MovementWarning } from '../contributions';
import type { MovementDraft } from '../movementDraft';
import { countAnimalsHandledAfter, countAnimalsMovedAfter } from '../repositories/draftRepository';

/** Warns when later records override a backdated transfer, or contradict a backdated exit. */
export async function findBackdatingWarning(
  scope: FarmScope,
  draft: MovementDraft,
): Promise<MovementWarning | null> {
  const { reason, date } = draft;
  if (reason === 'purchase' || reason === 'birth') {
    return null;
  }
  const countAnimals = reason === 'transfer' ? countAnimalsMovedAfter : countAnimalsHandledAfter;
  const count = await countAnimals(scope, draft);
  if (count === 0) {
    return null;
  }
  return {
    title: t('movements.backdating.title', { date: formatDate(date) }),
    message: t(`movements.backdating.${reason === 'transfer' ? 'transfer' : 'exit'}`, { count }),
  };
}
