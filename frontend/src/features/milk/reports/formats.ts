import { defineNumberFormat } from '@/features/reports/model';
import { t } from '@/i18n';

export const LITRES_FORMAT = defineNumberFormat(1, t('milk.units.litres'));
export const DAILY_LITRES_FORMAT = defineNumberFormat(1, t('milk.units.litresPerDay'));
