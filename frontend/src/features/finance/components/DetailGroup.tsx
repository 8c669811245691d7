import type { ReactNode } from 'react';

import { DetailRow, RowGroup } from '@/components/ui';
import { t } from '@/i18n';

import type { ClassificationLabels } from '../repositories/classificationRepository';

type Detail = [label: string, value: string | false | null];

export function listClassificationDetails(labels: ClassificationLabels): Detail[] {
  return [
    [t('finance.labels.costCentre'), labels.costCentreName],
    [t('finance.linkTypes.lot'), labels.lotName],
    [t('finance.linkTypes.animal'), labels.animalTag],
    [t('finance.linkTypes.activity'), labels.activity],
  ];
}

/** A card with the details that have a value. */
export function DetailGroup({ details }: { details: Detail[] }): ReactNode {
  return (
    <RowGroup>
      {details.map(([label, value]) =>
        value ? <DetailRow key={label} label={label} value={value} /> : null,
      )}
    </RowGroup>
  );
}
