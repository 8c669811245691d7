import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderMenu } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';

import { useAccountItems } from '../hooks/useAccountItems';

/** Replaces the Mais tab while no farm is open. */
export function AccountMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const items = useAccountItems().filter((item) => item.routeName !== 'FarmPicker');
  const actions = items.map((item) => ({
    ...item,
    onPress: () => navigation.dispatch(CommonActions.navigate(item.routeName)),
  }));

  return <HeaderMenu title={t('common.actions.moreOptions')} actions={actions} />;
}
