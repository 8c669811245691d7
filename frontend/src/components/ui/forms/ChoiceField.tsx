import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Touchable } from '../buttons/Touchable';
import { MAX_COMPACT_FONT_SCALE } from '../content/fontScale';
import { Text } from '../content/Text';
import { Chip } from '../controls/Chip';
import type { Option, OptionValue } from '../overlays/OptionSheet';
import { Field, type FormFieldProps } from './Field';

interface ChoiceProps {
  option: Option<OptionValue>;
  isSelected: boolean;
  onPress: () => void;
}

function ChoiceChip({ option, isSelected, onPress }: ChoiceProps): ReactNode {
  return (
    <Chip
      label={option.label}
      icon={isSelected ? 'checkmark' : option.icon}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

function ScoreTile({ option, isSelected, onPress }: ChoiceProps): ReactNode {
  const color = isSelected ? 'inverse' : 'primary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'my-1 min-h-chute flex-1 items-center justify-center rounded-control border px-0.5 py-2',
        isSelected
          ? 'border-brand-primary bg-brand-primary'
          : 'border-surface-border bg-surface-card',
      )}
    >
      <Text variant="metric" color={color}>
        {option.value}
      </Text>
      <Text
        variant="caption"
        color={color}
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="text-center"
      >
        {option.label}
      </Text>
    </Touchable>
  );
}

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  options: readonly Option<OptionValue>[];
  /** `scores` draws a row of tiles that show each value above its label. */
  variant?: 'chips' | 'scores';
}

/** Picks one of a few options with a single tap. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  variant = 'chips',
  ...fieldProps
}: ChoiceFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const Choice = variant === 'chips' ? ChoiceChip : ScoreTile;
  return (
    <Field ref={ref} error={fieldState.error} {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        className="-my-1 flex-row flex-wrap gap-x-2"
      >
        {options.map((option) => {
          const isSelected = option.value === field.value;
          return (
            <Choice
              key={String(option.value)}
              option={option}
              isSelected={isSelected}
              onPress={() =>
                field.onChange(isSelected && fieldProps.isOptional ? null : option.value)
              }
            />
          );
        })}
      </View>
    </Field>
  );
}
