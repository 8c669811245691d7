import type { CalendarDate } from '@aboio/domain/calendar';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui';
import { useActiveFarmId } from '@/store';

import { useLazyListFemalesWithStatusQuery } from '../store/breedingApi';

const MAX_LISTED_TAG_COUNT = 10;

interface Service {
  animalIds: string[];
  date: CalendarDate;
}

/** A service ends a confirmed pregnancy, so the returned function asks first when there is one. */
export function useServiceConfirmation(): (service: Service) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const farmId = useActiveFarmId();
  const [listFemalesWithStatus] = useLazyListFemalesWithStatusQuery();

  return async ({ animalIds, date }) => {
    const filter = { farmId, animalIds, date, lotId: null };
    const females = await listFemalesWithStatus({ ...filter, status: 'pregnant' }).unwrap();
    const count = females.length;
    if (count === 0) {
      return true;
    }
    const tags = t('herd.selection.tagPreview', {
      tags: females
        .slice(0, MAX_LISTED_TAG_COUNT)
        .map(({ tag }) => tag)
        .join(', '),
      count: Math.max(0, count - MAX_LISTED_TAG_COUNT),
    });
    return confirm({
      title: t('breeding.form.pregnantTitle', { count }),
      message: t('breeding.form.pregnantMessage', { count, tags }),
      confirmLabel: t('breeding.form.recordAnyway'),
    });
  };
}
