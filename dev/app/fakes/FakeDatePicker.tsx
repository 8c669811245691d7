import { type ReactNode, useRef } from 'react';

import { BottomSheet, Button } from '@/components/ui';
import { t } from '@/i18n';
import type { DatePickerProps } from '@/platform/datePicker';
import { colors, fonts, radii } from '@/theme';

const INPUT_STYLE = {
  padding: 12,
  border: `1px solid ${colors.surface.outline}`,
  borderRadius: radii.control,
  fontFamily: fonts.regular,
};

export function FakeDatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);

  function confirmDate(): void {
    if (input.current?.reportValidity()) {
      onSelect(input.current.value);
    }
  }

  return (
    <BottomSheet
      isOpen
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.actions.confirm')} onPress={confirmDate} />}
    >
      <input
        ref={input}
        type="date"
        required
        aria-label={title}
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        style={INPUT_STYLE}
      />
    </BottomSheet>
  );
}
