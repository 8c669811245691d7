import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ForegroundColor, foregroundColors } from '@/theme';

import { FittedLabel } from '../content/FittedLabel';
import { MAX_COMPACT_FONT_SCALE } from '../content/fontScale';
import { Icon, type IconName } from '../content/Icon';
import { Touchable } from './Touchable';
import { type LabeledAction, useGuardedPress } from './useGuardedPress';

const VARIANTS = {
  primary: { className: 'border-brand-primary bg-brand-primary', color: 'inverse' },
  outline: { className: 'border-brand-primary bg-surface-card', color: 'brand' },
  ghost: { className: 'border-transparent', color: 'brand' },
  danger: { className: 'border-error-solid bg-error-solid', color: 'inverse' },
  dangerOutline: { className: 'border-error-solid bg-surface-card', color: 'danger' },
  header: { className: 'border-transparent', color: 'inverse' },
} satisfies Record<string, { className: string; color: ForegroundColor }>;

export interface ButtonProps extends LabeledAction {
  variant?: keyof typeof VARIANTS;
  /** `large` is 64 points high, for work at the chute. */
  size?: 'regular' | 'large';
  icon?: IconName;
  /** The button is also busy while a promise returned by `onPress` is pending. */
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  className,
}: ButtonProps): ReactNode {
  const { handlePress, isPending, isLocked } = useGuardedPress(onPress);
  const { color, className: variantClassName } = VARIANTS[variant];
  const hasSpinner = isBusy || isPending;
  const isLarge = size === 'large';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={hasSpinner}
      disabled={isDisabled || isBusy || isLocked}
      onPress={handlePress}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-control border px-3 py-1.5',
        isLarge ? 'min-h-chute' : 'min-h-touch',
        isDisabled && 'opacity-40',
        variantClassName,
        className,
      )}
    >
      {hasSpinner && <ActivityIndicator aria-hidden color={foregroundColors[color]} />}
      {icon && !hasSpinner && <Icon name={icon} size={isLarge ? 26 : 22} color={color} />}
      <FittedLabel
        label={label}
        variant={isLarge ? 'heading' : 'bodyStrong'}
        color={color}
        maxFontSizeMultiplier={isLarge ? MAX_COMPACT_FONT_SCALE : undefined}
        className="shrink text-center"
      />
    </Touchable>
  );
}
