import { qualifyNumericName } from '@aboio/domain/herd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '@/components/ui';

import { UNASSIGNED } from '../animalQuery';
import { useNameOptions } from '../hooks/useNameOptions';
import type { NamedTableName } from '../repositories/nameRepository';

interface NameFilterChipProps {
  tableName: NamedTableName;
  value?: string | null;
  onChange: (value: string | null) => void;
}

/** Filters animals by lot, paddock or breed, or by having none. */
export function NameFilterChip({
  tableName,
  value = null,
  onChange,
}: NameFilterChipProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`herd.named.${tableName}.label`);
  const options = useNameOptions(tableName, value).map((option) => ({
    ...option,
    label: qualifyNumericName(label, option.label),
  }));
  return (
    <FilterChip
      label={label}
      allLabel={t(`herd.named.${tableName}.all`)}
      options={[...options, { value: UNASSIGNED, label: t(`herd.named.${tableName}.none`) }]}
      value={value}
      onChange={onChange}
    />
  );
}
