import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet } from '@/components/ui';
import { NewNameSheet } from '@/features/herd/components/pickers/NewNameSheet';
import { useNameOptions } from '@/features/herd/hooks/useNameOptions';
import { joinDetails } from '@/i18n';
import { useCanEdit } from '@/store';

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
  const canCreate = useCanEdit('herd');
  const [openSheet, setOpenSheet] = useState<'options' | 'creation' | null>(null);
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
        onPress={() => setOpenSheet('options')}
      />
      <OptionSheet
        isOpen={openSheet === 'options'}
        title={label}
        options={[...options, { value: null, label: t(`herd.named.${tableName}.none`) }]}
        value={rowId}
        onSelect={onSelect}
        onClose={() => setOpenSheet(null)}
        createAction={
          canCreate
            ? {
                label: t(`herd.named.${tableName}.create`),
                onPress: () => setOpenSheet('creation'),
              }
            : undefined
        }
      />
      {openSheet === 'creation' && (
        <NewNameSheet
          tableName={tableName}
          onCreate={onSelect}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
