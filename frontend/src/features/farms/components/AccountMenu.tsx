import { CommonActions } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, HeaderAction } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';

import { useAccountItems } from '../hooks/useAccountItems';

/** Stands in for the Mais tab while no farm is open. */
export function AccountMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const items = useAccountItems().filter((item) => item.routeName !== 'FarmPicker');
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
        title={t('common.actions.moreOptions')}
        onClose={() => setIsOpen(false)}
        actions={items.map((item) => ({
          ...item,
          onPress: () => navigation.dispatch(CommonActions.navigate(item.routeName)),
        }))}
      />
    </>
  );
}
