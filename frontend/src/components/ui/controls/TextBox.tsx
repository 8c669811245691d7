import { clsx } from 'clsx';
import { type ReactNode, type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { colors, fonts, typography } from '@/theme';

import { getMaxFontScale } from '../content/fontScale';

/** iOS also draws the cursor in this color, and Android draws it opaque behind the text. */
const SELECTION_COLOR = Platform.OS === 'ios' ? colors.brand.primary : colors.brand.soft;

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

/** The outlined input of every text field. It has no label and no form binding. */
export function TextBox({
  leading,
  trailing,
  isInvalid,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextBoxProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.brand.primary : colors.surface.outline;
  const borderColor = isInvalid ? colors.error.solid : validBorderColor;

  return (
    <View
      className="flex-row items-center rounded-control border bg-surface-card"
      style={{ borderColor, boxShadow: isFocused ? `0 0 0 1px ${borderColor}` : undefined }}
    >
      {leading !== undefined && <View className="-mr-1 pl-3">{leading}</View>}
      <TextInput
        placeholderTextColor={colors.text.muted}
        cursorColor={colors.brand.primary}
        selectionColor={SELECTION_COLOR}
        selectionHandleColor={colors.brand.primary}
        maxFontSizeMultiplier={getMaxFontScale('body')}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={clsx(
          'min-w-0 flex-1 p-3',
          inputProps.multiline ? 'max-h-40 min-h-24' : 'min-h-touch',
        )}
        style={[
          {
            fontFamily: fonts.regular,
            fontSize: typography.body.fontSize,
            color: colors.text.primary,
          },
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
