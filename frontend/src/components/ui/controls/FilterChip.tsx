import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Option, OptionSheet, type OptionValue } from '../overlays/OptionSheet';
import { Chip } from './Chip';

interface FilterChipProps<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  /** Null when the filter is off. */
  value: Value | null;
  onChange: (value: Value | null) => void;
  /** The label of the option that turns the filter off. */
  allLabel?: string;
}

export function FilterChip<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  allLabel,
}: FilterChipProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <Chip
        hasMenu
        label={selectedOption?.label ?? label}
        accessibilityLabel={selectedOption && `${label}: ${selectedOption.label}`}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        isOpen={isOpen}
        title={label}
        options={[{ value: null, label: allLabel ?? t('common.all') }, ...options]}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
