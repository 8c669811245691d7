import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../buttons/IconButton';
import { Icon } from '../content/Icon';
import { TextBox, type TextBoxProps } from './TextBox';

interface SearchFieldProps extends TextBoxProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
}

export function SearchField({ trailing, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextBox
      role="searchbox"
      aria-label={inputProps.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search-outline" size={20} color="muted" />}
      trailing={
        <>
          {inputProps.value !== '' && (
            <IconButton
              icon="close-circle"
              color="muted"
              label={t('common.actions.clearSearch')}
              onPress={() => inputProps.onChangeText('')}
            />
          )}
          {trailing}
        </>
      }
      {...inputProps}
    />
  );
}
