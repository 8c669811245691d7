import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import {
  Icon,
  type LabeledAction,
  MAX_COMPACT_FONT_SCALE,
  OptionSheet,
  Text,
  Touchable,
  type Option,
  type OptionValue,
} from '@/components/ui';

interface OptionRowProps<Value extends OptionValue> {
  label: string;
  description?: string;
  /** Shown in the sheet. Defaults to `description`. */
  hint?: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  /** A button below the options. */
  createAction?: LabeledAction;
}

interface ValueRowProps {
  label: string;
  description?: string;
  valueText: string;
  isSet: boolean;
  onPress: () => void;
}

export function ValueRow({
  label,
  description,
  valueText,
  isSet,
  onPress,
}: ValueRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} className="min-h-14 flex-row items-center gap-3 py-2.5">
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="helper" color="secondary" numberOfLines={1}>
            {description}
          </Text>
        )}
      </View>
      <View
        className={clsx(
          'max-w-[62%] flex-row items-center gap-1 rounded-full border py-1.5 pl-3 pr-2',
          isSet ? 'border-brand-primary bg-brand-subtle' : 'border-surface-outline bg-surface-card',
        )}
      >
        <Text
          variant="label"
          color={isSet ? 'success' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="shrink"
        >
          {valueText}
        </Text>
        <Icon name="chevron-down" size={16} color={isSet ? 'success' : 'muted'} />
      </View>
    </Touchable>
  );
}

/** A row that shows its value and opens a sheet to change it. A null value is shown as unset. */
export function OptionRow<Value extends OptionValue>({
  label,
  description,
  hint = description,
  ...listProps
}: OptionRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { options, value } = listProps;
  return (
    <>
      <ValueRow
        label={label}
        description={description}
        valueText={options.find((option) => option.value === value)?.label ?? String(value)}
        isSet={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={label}
        subtitle={hint}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        {...listProps}
      />
    </>
  );
}
