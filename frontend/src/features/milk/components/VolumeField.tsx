import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DecimalField } from '@/components/ui';
import { fonts, typography } from '@/theme';

export interface VolumeValues {
  volumeLitres: number | null;
}

interface VolumeFieldProps {
  control: Control<VolumeValues>;
  hint: string;
}

export function VolumeField({ control, hint }: VolumeFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <DecimalField
      control={control}
      name="volumeLitres"
      label={t('milk.labels.volume')}
      hint={hint}
      unit={t('milk.units.litres')}
      autoFocus
      selectTextOnFocus
      style={{ fontFamily: fonts.bold, fontSize: typography.display.fontSize }}
    />
  );
}
