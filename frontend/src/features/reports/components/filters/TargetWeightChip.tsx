import { weightKgSchema } from '@aboio/domain/weight';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Chip, createSubmitHandler, DecimalField } from '@/components/ui';
import { formatKg } from '@/i18n';

import { FilterSheet } from './FilterSheet';

const formSchema = z.object({ weightKg: weightKgSchema });

interface TargetWeightChipProps {
  weightKg: number;
  onChange: (weightKg: number) => void;
}

export function TargetWeightChip({ weightKg, onChange }: TargetWeightChipProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { weightKg } });

  function openSheet(): void {
    form.reset({ weightKg });
    setIsOpen(true);
  }

  function applyWeight(values: z.infer<typeof formSchema>): void {
    setIsOpen(false);
    onChange(values.weightKg);
  }

  return (
    <>
      <Chip
        hasMenu
        isSelected
        label={t('reports.filters.targetWeight', { weight: formatKg(weightKg) })}
        onPress={openSheet}
      />
      {isOpen && (
        <FilterSheet
          title={t('reports.filters.targetWeightKg')}
          onApply={createSubmitHandler(form, applyWeight)}
          onClose={() => setIsOpen(false)}
        >
          <DecimalField
            control={form.control}
            name="weightKg"
            label={t('reports.filters.liveWeight')}
            unit={t('common.units.kg')}
            autoFocus
          />
        </FilterSheet>
      )}
    </>
  );
}
