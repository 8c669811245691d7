import type { ReactNode } from 'react';

import { canPrintOnEarTag, EarTag, ListRow, type ListRowProps } from '@/components/ui';
import { formatAnimalLabel, formatCategory } from '@/features/herd/labels';
import { joinDetails } from '@/i18n';

import type { Female } from '../repositories/femaleRepository';

interface FemaleRowProps extends Partial<ListRowProps> {
  female: Female;
  /** What `trailing` and `children` show, for a screen reader. */
  statusText?: string | null;
}

export function FemaleRow({ female, statusText, ...rowProps }: FemaleRowProps): ReactNode {
  const identity = joinDetails(!canPrintOnEarTag(female.tag) && female.tag, female.name);
  return (
    <ListRow
      accessibilityLabel={joinDetails(formatAnimalLabel(female), rowProps.subtitle, statusText)}
      leading={<EarTag tag={female.tag} />}
      title={identity || formatCategory(female.category, 'F')}
      {...rowProps}
    />
  );
}
