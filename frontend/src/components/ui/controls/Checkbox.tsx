import type { ReactNode } from 'react';

import { Icon } from '../content/Icon';

/** The mark of a multi-select row. The row is the control and carries the checked state. */
export function Checkbox({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <Icon
      name={isChecked ? 'checkbox' : 'square-outline'}
      size={26}
      color={isChecked ? 'brand' : 'muted'}
    />
  );
}
