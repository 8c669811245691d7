import type { ReactNode } from 'react';

import { DetailRow } from './DetailRow';
import { RowGroup } from './RowGroup';

export type Detail = [label: string, value: string | false | null];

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
