import { getWithdrawalEndDate } from '@aboio/domain/health';

import type { FarmScope } from '@/database/context';
import type { TimelineEntry } from '@/features/herd/contributions';
import { formatDate, t } from '@/i18n';

import { formatTreatmentTitle } from '../labels';
import { listAnimalTreatments } from '../repositories/treatmentRepository';

export async function listTreatmentEntries(
  scope: FarmScope,
  { animalId }: { animalId: string },
): Promise<TimelineEntry[]> {
  const treatments = await listAnimalTreatments(scope, animalId);
  return treatments.map((treatment) => {
    const endDate = getWithdrawalEndDate(treatment.date, treatment.meatWithdrawalDays);
    return {
      id: treatment.id,
      date: treatment.date,
      recordedAt: treatment.createdAt,
      title: formatTreatmentTitle(treatment),
      detail: endDate ? t('health.withdrawal.until', { date: formatDate(endDate) }) : undefined,
      icon: 'needle',
      tone: 'warning',
      link: { name: 'TreatmentDetail', params: { treatmentId: treatment.id } },
    };
  });
}
