import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/store';

import { convertToBirthDateRange, OPEN_RANGE } from '../numberRange';
import type { AnimalFilter } from '../repositories/animalListRepository';
import { RangeFilterChip } from './RangeFilterChip';

interface AgeFilterChipProps {
  filter: AnimalFilter;
  onChange: (filter: AnimalFilter) => void;
}

/** The user types months, and `filter` holds the birth dates that they give. */
export function AgeFilterChip({ filter, onChange }: AgeFilterChipProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [typedRange, setTypedRange] = useState(OPEN_RANGE);
  return (
    <RangeFilterChip
      label={t('herd.range.age')}
      hint={t('herd.range.ageHint')}
      unit={t('herd.range.months')}
      range={(filter.minBirthDate ?? filter.maxBirthDate) ? typedRange : OPEN_RANGE}
      onChange={(range) => {
        setTypedRange(range);
        onChange({ ...filter, ...convertToBirthDateRange(range, today) });
      }}
    />
  );
}
