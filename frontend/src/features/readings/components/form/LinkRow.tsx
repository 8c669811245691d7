import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet } from '@/components/ui';
import { useNameOptions } from '@/features/herd/hooks/useNameOptions';
import { joinDetails } from '@/i18n';

interface LinkRowProps {
  tableName: 'lots' | 'paddocks';
  rowId: string | null;
  subtitle?: string;
  onSelect: (rowId: string | null) => void;
}

/** Shows the linked lot or paddock, and lets the user override it. */
export function LinkRow({ tableName, rowId, subtitle, onSelect }: LinkRowProps): ReactNode {
  const { t } = useTranslation();
  const options = useNameOptions(tableName, rowId);
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`herd.named.${tableName}.label`);
  const name = options.find((option) => option.value === rowId)?.label;
  const title = name ?? t(`readings.target.pick.${tableName}`);
  return (
    <>
      <ListRow
        icon={tableName === 'lots' ? 'cow' : 'location-outline'}
        title={title}
        titleColor={name ? 'primary' : 'brand'}
        subtitle={subtitle}
        accessibilityLabel={`${label}: ${joinDetails(title, subtitle)}`}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={label}
        options={[...options, { value: null, label: t(`herd.named.${tableName}.none`) }]}
        value={rowId}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
