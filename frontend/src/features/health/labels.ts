import type { HealthProduct } from '@aboio/domain/health';

import { formatDate, formatNumber, joinDetails, t } from '@/i18n';

import type { DueDose } from './repositories/dueDoseRepository';
import type { TreatmentFacts } from './repositories/treatmentRepository';
import type { Withdrawal } from './repositories/withdrawalRepository';

/** `9 ml` or `2 bisnagas` */
export function formatDose({ dose, doseUnit }: TreatmentFacts): string | null {
  return dose === null
    ? null
    : `${formatNumber(dose, 2)} ${t(`health.doseUnits.${doseUnit}`, { count: dose })}`;
}

export function formatTreatmentTitle(treatment: TreatmentFacts): string {
  return joinDetails(treatment.productName ?? t('health.labels.treatment'), formatDose(treatment));
}

/** `Abate: 28 dias · Leite: sem carência` */
export function formatWithdrawalDays(product: HealthProduct): string {
  return joinDetails(
    t('health.withdrawal.meatDays', { count: product.meatWithdrawalDays }),
    t('health.withdrawal.milkDays', { count: product.milkWithdrawalDays }),
  );
}

/** One line for each withdrawal: `Não abater até 02/02/2027` */
export function formatWithdrawalEnds({
  meatEndDate,
  milkEndDate,
}: Pick<Withdrawal, 'meatEndDate' | 'milkEndDate'>): string {
  return [
    meatEndDate && t('health.withdrawal.meatUntil', { date: formatDate(meatEndDate) }),
    milkEndDate && t('health.withdrawal.milkUntil', { date: formatDate(milkEndDate) }),
  ]
    .filter(Boolean)
    .join('\n');
}

export function formatDueDoseTitle({ schedule, productName }: DueDose): string {
  return schedule
    ? (productName ?? t('health.labels.nextDoseDate'))
    : t('health.productKinds.brucellosisVaccine');
}
