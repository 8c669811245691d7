import { normalizeText } from '@aboio/domain/text';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipRow, type FormFieldProps, TextField } from '@/components/ui';

const MAX_SUGGESTION_COUNT = 8;

/** A free name, with chips for the known names that contain the typed text. */
export function SuggestionField<Values extends FieldValues, Output>({
  suggestions,
  ...fieldProps
}: FormFieldProps<Values, Output> & { suggestions: readonly string[] }): ReactNode {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const searchKey = normalizeText(field.value ?? '');
  const matches = suggestions
    .filter((name) => name !== field.value && normalizeText(name).includes(searchKey))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View className="gap-2">
      <TextField autoCapitalize="words" isNullable {...fieldProps} />
      {matches.length > 0 && (
        <ChipRow>
          {matches.map((name) => (
            <Chip key={name} label={name} onPress={() => field.onChange(name)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
