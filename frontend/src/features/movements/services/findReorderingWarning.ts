import type { FarmScope } from '@/database/context';
import { t } from '@/i18n';

import type { MovementWarning } from '../contributions';
import type { MovementDraft } from '../movementDraft';
import { countAnimalsReordered } from '../repositories/draftRepository';

/** Warns when a corrected date puts a transfer after movements that followed it. */
export async function findReorderingWarning(
  scope: FarmScope,
  draft: MovementDraft,
): Promise<MovementWarning | null> {
  const count = draft.movementId === undefined ? 0 : await countAnimalsReordered(scope, draft);
  if (count === 0) {
    return null;
  }
  return {
    title: t('movements.reordering.title'),
    message: t('movements.reordering.message', { count }),
  };
}
