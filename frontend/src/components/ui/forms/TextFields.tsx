import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../buttons/IconButton';
import { DictationTextBox } from '../controls/DictationTextBox';
import { TextBox, type TextBoxProps } from '../controls/TextBox';
import { Field, type FormFieldProps } from './Field';

interface TextFieldProps<Values extends FieldValues, Output>
  extends FormFieldProps<Values, Output>, Omit<TextBoxProps, 'value' | 'onChangeText' | 'ref'> {
  /** Stores null in place of an empty text, for a nullable column. */
  isNullable?: boolean;
}

/** Takes the props of `TextInput` and a `trailing` slot. A `multiline` field also takes dictation. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  isNullable,
  className,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const Input = inputProps.multiline ? DictationTextBox : TextBox;
  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={error} className={className}>
      <Input
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        onChangeText={(text) => onChange(isNullable && text.trim() === '' ? null : text)}
        onBlur={onBlur}
        isInvalid={error !== undefined}
        {...inputProps}
      />
    </Field>
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(isVisible ? 'common.form.hidePassword' : 'common.form.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
