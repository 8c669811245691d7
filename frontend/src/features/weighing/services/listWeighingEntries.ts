import type { FarmScope } from '@/database/context';
import type { TimelineEntry } from '@/features/herd/contributions';
import { formatKg, joinDetails, t } from '@/i18n';

import { listAnimalWeighings } from '../repositories/weighingRepository';

export async function listWeighingEntries(
  scope: FarmScope,
  { animalId }: { animalId: string },
): Promise<TimelineEntry[]> {
  const weighings = await listAnimalWeighings(scope, animalId);
  return weighings.map(({ id, date, recordedAt, weightKg, source }, index) => {
    const isSuperseded = weighings[index - 1]?.date === date;
    return {
      id,
      date,
      recordedAt,
      title: joinDetails(t('weighing.labels.weighing'), formatKg(weightKg)),
      detail: isSuperseded
        ? t('weighing.superseded')
        : t(`weighing.sources.${source}`).toLowerCase(),
      icon: 'scale',
      tone: isSuperseded ? 'neutral' : 'success',
      link: { name: 'WeighingCorrection', params: { weighingId: id } },
    };
  });
}
