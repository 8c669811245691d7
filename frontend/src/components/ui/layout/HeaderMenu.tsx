import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../overlays/ActionSheet';
import { HeaderAction } from './ScreenHeader';

interface HeaderMenuProps {
  title: string;
  actions: readonly SheetAction[];
}

/** The overflow button of a header, which opens `actions` in a sheet. */
export function HeaderMenu({ title, actions }: HeaderMenuProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderAction
        icon="ellipsis-vertical"
        label={t('common.actions.moreOptions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
