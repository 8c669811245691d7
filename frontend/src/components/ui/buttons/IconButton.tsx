import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import type { ForegroundColor } from '@/theme';

import { Icon, type IconName } from '../content/Icon';
import { Touchable } from './Touchable';
import { type LabeledAction, useGuardedPress } from './useGuardedPress';

interface IconButtonProps extends LabeledAction {
  icon: IconName;
  /** Use `inverse` on the green header. */
  color?: ForegroundColor;
  isDisabled?: boolean;
}

/** `label` is read by screen readers and is not shown. */
export function IconButton({
  icon,
  label,
  onPress,
  color = 'brand',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { handlePress, isLocked } = useGuardedPress(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled || isLocked}
      onPress={handlePress}
      className={clsx(
        'min-h-touch w-touch items-center justify-center',
        isDisabled && 'opacity-40',
      )}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}
