import { CATEGORIES, CATEGORIES_BY_SEX } from '@aboio/domain/herd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '@/components/ui';

import { formatCategory, SEX_OPTIONS } from '../labels';
import type { AnimalFilter } from '../repositories/animalListRepository';
import { AgeFilterChip } from './AgeFilterChip';
import { NameFilterChip } from './NameFilterChip';
import { RangeFilterChip } from './RangeFilterChip';

interface AnimalFilterChipsProps {
  filter: AnimalFilter;
  onChange: (filter: AnimalFilter) => void;
  /** A field that is set here gets no chip. */
  fixedFilter?: AnimalFilter;
}

/** Goes inside a `ChipRow`. */
export function AnimalFilterChips({
  filter,
  onChange,
  fixedFilter = {},
}: AnimalFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const categories = fixedFilter.sex ? CATEGORIES_BY_SEX[fixedFilter.sex] : CATEGORIES;
  const isWeightFixed = Boolean(fixedFilter.minWeightKg ?? fixedFilter.maxWeightKg);
  const isAgeFixed = Boolean(
    fixedFilter.birthDate ?? fixedFilter.minBirthDate ?? fixedFilter.maxBirthDate,
  );
  return (
    <>
      {!fixedFilter.lotId && (
        <NameFilterChip
          tableName="lots"
          value={filter.lotId}
          onChange={(lotId) => onChange({ ...filter, lotId })}
        />
      )}
      {!fixedFilter.paddockId && (
        <NameFilterChip
          tableName="paddocks"
          value={filter.paddockId}
          onChange={(paddockId) => onChange({ ...filter, paddockId })}
        />
      )}
      {!fixedFilter.category && (
        <FilterChip
          label={t('herd.labels.category')}
          allLabel={t('herd.list.allCategories')}
          options={categories.map((value) => ({
            value,
            label: formatCategory(value, fixedFilter.sex),
          }))}
          value={filter.category ?? null}
          onChange={(category) => onChange({ ...filter, category })}
        />
      )}
      {!isWeightFixed && (
        <RangeFilterChip
          label={t('herd.range.weight')}
          hint={t('herd.range.weightHint')}
          unit={t('common.units.kg')}
          range={{ min: filter.minWeightKg ?? null, max: filter.maxWeightKg ?? null }}
          onChange={({ min, max }) => onChange({ ...filter, minWeightKg: min, maxWeightKg: max })}
        />
      )}
      {!isAgeFixed && <AgeFilterChip filter={filter} onChange={onChange} />}
      {!fixedFilter.breedId && (
        <NameFilterChip
          tableName="breeds"
          value={filter.breedId}
          onChange={(breedId) => onChange({ ...filter, breedId })}
        />
      )}
      {!fixedFilter.sex && (
        <FilterChip
          label={t('herd.labels.sex')}
          options={SEX_OPTIONS}
          value={filter.sex ?? null}
          onChange={(sex) => onChange({ ...filter, sex })}
        />
      )}
    </>
  );
}
