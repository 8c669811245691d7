import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';

interface PickerBoxProps {
  /** The accessible name is `<label>: <valueText>`. */
  label: string;
  valueText?: string;
  placeholder: string;
  icon?: IconName;
  isInvalid?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like a text box and opens a picker. Goes inside a `Field`. */
export function PickerBox({
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  isInvalid,
  isDisabled,
  onPress,
  onClear,
}: PickerBoxProps): ReactNode {
  const { t } = useTranslation();
  const canClear = onClear !== undefined && valueText !== undefined && !isDisabled;
  return (
    <View
      className={clsx(
        'flex-row items-center rounded-control border bg-surface-card',
        isInvalid ? 'border-error-solid' : 'border-surface-outline',
        isDisabled && 'opacity-60',
      )}
    >
      <Touchable
        aria-label={`${label}: ${valueText ?? placeholder}`}
        disabled={isDisabled}
        onPress={onPress}
        className="min-h-touch flex-1 flex-row items-center gap-2 px-3 py-2"
      >
        <Text
          color={valueText === undefined ? 'muted' : 'primary'}
          numberOfLines={2}
          className="flex-1"
        >
          {valueText ?? placeholder}
        </Text>
        {!canClear && <Icon name={icon} size={20} color="muted" />}
      </Touchable>
      {canClear && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.actions.clearField', { label })}
          onPress={onClear}
        />
      )}
    </View>
  );
}
