import type { Detail } from '@/components/ui';
import { t } from '@/i18n';

import type { ClassificationLabels } from '../repositories/classificationRepository';

export function listClassificationDetails(labels: ClassificationLabels): Detail[] {
  return [
    [t('finance.labels.costCentre'), labels.costCentreName],
    [t('finance.linkTypes.lot'), labels.lotName],
    [t('finance.linkTypes.animal'), labels.animalTag],
    [t('finance.linkTypes.activity'), labels.activity],
  ];
}
