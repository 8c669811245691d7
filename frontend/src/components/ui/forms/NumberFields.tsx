import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Text } from '../content/Text';
import { TextBox, type TextBoxProps } from '../controls/TextBox';
import { Field, type FormFieldProps } from './Field';
import { centsCodec, decimalCodec, type NumberCodec } from './numberCodecs';

/** The decimal pad of iOS has no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberFieldProps<Values extends FieldValues, Output>
  extends FormFieldProps<Values, Output>, Omit<TextBoxProps, 'value' | 'onChangeText' | 'ref'> {
  unit?: string;
  /** Shows a keyboard that has a minus key. */
  isSigned?: boolean;
}

function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  className,
  unit,
  isSigned,
  codec,
  ...inputProps
}: NumberFieldProps<Values, Output> & { codec: NumberCodec }): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [typedText, setTypedText] = useState('');

  function parseText(text: string): number | null {
    return text.trim() === '' ? null : codec.parse(text);
  }

  // The typed text is shown until the form sets another value, as `reset` and `setValue` do.
  const formattedValue = Number.isFinite(value) ? codec.format(value) : '';
  const displayedText = Object.is(parseText(typedText), value) ? typedText : formattedValue;

  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={error} className={className}>
      <TextBox
        ref={ref}
        aria-label={label}
        keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
        value={displayedText}
        onChangeText={(text) => {
          setTypedText(text);
          onChange(parseText(text));
        }}
        onBlur={() => {
          setTypedText(formattedValue || displayedText);
          onBlur();
        }}
        isInvalid={error !== undefined}
        trailing={
          unit !== undefined && (
            <Text color="muted" className="pr-3">
              {unit}
            </Text>
          )
        }
        {...inputProps}
      />
    </Field>
  );
}

/** The form value is a number, null when the field is empty, or NaN when the text is no number. */
export function DecimalField<Values extends FieldValues, Output>(
  props: NumberFieldProps<Values, Output>,
): ReactNode {
  return <NumberField codec={decimalCodec} {...props} />;
}

/** A `DecimalField` with a digits-only keyboard. The form's schema rejects a pasted fraction. */
export function IntegerField<Values extends FieldValues, Output>(
  props: NumberFieldProps<Values, Output>,
): ReactNode {
  return <NumberField codec={decimalCodec} keyboardType="number-pad" {...props} />;
}

/** The user types reais, and the form value is integer cents. */
export function MoneyField<Values extends FieldValues, Output>(
  props: NumberFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <NumberField
      codec={centsCodec}
      placeholder={centsCodec.format(0)}
      leading={<Text color="muted">{t('common.units.currency')}</Text>}
      {...props}
    />
  );
}
