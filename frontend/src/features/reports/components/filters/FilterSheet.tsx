import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, type PressHandler } from '@/components/ui';

interface FilterSheetProps extends PropsWithChildren {
  title: string;
  onApply: PressHandler;
  onClose: () => void;
}

/** Holds the fields of a typed filter. It is open while mounted. */
export function FilterSheet({ onApply, ...sheetProps }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen
      footer={<Button label={t('reports.filters.apply')} onPress={onApply} />}
      {...sheetProps}
    />
  );
}
