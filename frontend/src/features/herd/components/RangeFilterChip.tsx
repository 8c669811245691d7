import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { BottomSheet, Button, Chip, createSubmitHandler, IntegerField } from '@/components/ui';
import { formatNumber, t } from '@/i18n';

import { type NumberRange, numberRangeSchema, OPEN_RANGE } from '../numberRange';

interface RangeFilterProps {
  label: string;
  /** Shown in the sheet. */
  hint: string;
  unit: string;
  range: NumberRange;
  onChange: (range: NumberRange) => void;
}

/** `450 kg ou mais`, `Até 300 kg` or `300 a 450 kg`. Returns null for an open range. */
function formatRange({ min, max }: NumberRange, unit: string): string | null {
  const parameters = { min: formatNumber(min), max: formatNumber(max), unit };
  if (min === null) {
    return max === null ? null : t('herd.range.atMost', parameters);
  }
  return t(max === null ? 'herd.range.atLeast' : 'herd.range.between', parameters);
}

function RangeSheet({
  label,
  hint,
  unit,
  range,
  onChange,
  onClose,
}: RangeFilterProps & { onClose: () => void }): ReactNode {
  const form = useForm({ resolver: zodResolver(numberRangeSchema), defaultValues: range });
  const fieldProps = { control: form.control, unit, className: 'flex-1' };

  function applyRange(nextRange: NumberRange): void {
    onClose();
    onChange(nextRange);
  }

  const footer = (
    <View className="flex-row gap-3">
      <Button
        variant="outline"
        label={t('common.actions.clear')}
        onPress={() => applyRange(OPEN_RANGE)}
        className="flex-1"
      />
      <Button
        label={t('herd.range.apply')}
        onPress={createSubmitHandler(form, applyRange)}
        className="flex-1"
      />
    </View>
  );
  return (
    <BottomSheet isOpen title={label} subtitle={hint} onClose={onClose} footer={footer}>
      <View className="flex-row gap-3">
        <IntegerField name="min" label={t('herd.range.min')} {...fieldProps} />
        <IntegerField name="max" label={t('herd.range.max')} {...fieldProps} />
      </View>
    </BottomSheet>
  );
}

export function RangeFilterChip(props: RangeFilterProps): ReactNode {
  const { label, range, unit } = props;
  const [isOpen, setIsOpen] = useState(false);
  const rangeText = formatRange(range, unit);
  return (
    <>
      <Chip
        hasMenu
        label={rangeText ?? label}
        accessibilityLabel={rangeText === null ? label : `${label}: ${rangeText}`}
        isSelected={rangeText !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RangeSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
