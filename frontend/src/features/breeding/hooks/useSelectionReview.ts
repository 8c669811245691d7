import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui';
import { useActiveFarmId } from '@/store';

import type { EventSelection } from '../services/reviewSelection';
import { useLazyReviewBreedingSelectionQuery } from '../store/breedingApi';

/**
 * The returned function resolves with the animals that get the event, or with null when the user
 * cancels. Calves and pregnant females are left out, unless the selection holds no other animal.
 */
export function useSelectionReview(): (selection: EventSelection) => Promise<string[] | null> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const farmId = useActiveFarmId();
  const [reviewSelection] = useLazyReviewBreedingSelectionQuery();

  return async ({ animalIds, kind, date }) => {
    const { eligibleIds, nonBreedingCount, pregnantCount } = await reviewSelection({
      farmId,
      animalIds,
      kind,
      date,
    }).unwrap();
    const count = eligibleIds.length;
    if (count === animalIds.length) {
      return animalIds;
    }
    const isConfirmed = await confirm({
      title: t('breeding.review.title', { count }),
      message: compact([
        pregnantCount > 0 && t('breeding.review.pregnant', { count: pregnantCount }),
        nonBreedingCount > 0 && t('breeding.review.nonBreeding', { count: nonBreedingCount }),
      ]).join('\n\n'),
      confirmLabel: t('breeding.review.confirm', { count }),
    });
    if (!isConfirmed) {
      return null;
    }
    return count > 0 ? eligibleIds : animalIds;
  };
}
