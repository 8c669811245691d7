import type { ReactNode } from 'react';

import { canPrintOnEarTag, EarTag, ListRow, type ListRowProps } from '@/components/ui';
import { formatCategory } from '@/features/herd/labels';
import { joinDetails } from '@/i18n';

import type { Female } from '../repositories/femaleRepository';

interface FemaleRowProps extends Partial<ListRowProps> {
  female: Female;
}

export function FemaleRow({ female, ...rowProps }: FemaleRowProps): ReactNode {
  const identity = joinDetails(!canPrintOnEarTag(female.tag) && female.tag, female.name);
  return (
    <ListRow
      leading={<EarTag tag={female.tag} />}
      title={identity || formatCategory(female.category, 'F')}
      {...rowProps}
    />
  );
}
