import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TAB_ROLE } from '../accessibility/tabRole';
import { Touchable } from '../buttons/Touchable';
import { MAX_COMPACT_FONT_SCALE } from '../content/fontScale';
import { Text } from '../content/Text';

const SURFACES = {
  header: { className: 'bg-brand-deep', color: 'inverseMuted' },
  page: { className: 'bg-surface-track', color: 'secondary' },
} as const;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** What the control sits on: the green header, or the page. */
  surface?: keyof typeof SURFACES;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  surface = 'header',
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="tablist"
      className={clsx('flex-row rounded-control px-1', SURFACES[surface].className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="shrink grow py-1"
          >
            <View
              className={clsx(
                'min-h-10 items-center justify-center rounded-[9px] px-1.5',
                isSelected && 'bg-surface-card',
              )}
            >
              <Text
                variant="label"
                color={isSelected ? 'success' : SURFACES[surface].color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
