import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  HeaderAction,
  Screen,
  ScreenHeader,
  TitleHeader,
} from '@/components/ui';
import { useSignOut } from '@/features/auth/hooks/useSignOut';
import { useAppNavigation } from '@/navigation/routes';
import { useAccount } from '@/store';
import { ActiveFarmContext } from '@/store/sessionContexts';

import { AccountMenu } from '../components/AccountMenu';
import { FarmList } from '../components/FarmList';

export function FarmPickerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user, subscription } = useAccount();
  const hasActiveFarm = useContext(ActiveFarmContext) !== null;
  const confirmSignOut = useSignOut();

  return (
    <Screen>
      {hasActiveFarm ? (
        <ScreenHeader title={t('farms.picker.title')} />
      ) : (
        <TitleHeader
          title={t('farms.picker.title')}
          caption={user.name}
          actions={
            <>
              <HeaderAction label={t('auth.signOut.action')} onPress={confirmSignOut} />
              <AccountMenu />
            </>
          }
        />
      )}
      <FarmList />
      <ActionBar>
        {subscription.active && (
          <Button
            icon="add"
            label={t('farms.newFarm')}
            onPress={() => navigation.navigate('NewFarm')}
          />
        )}
        <Button
          variant={subscription.active ? 'outline' : 'primary'}
          label={t('members.join.title')}
          onPress={() => navigation.navigate('JoinFarm')}
        />
      </ActionBar>
    </Screen>
  );
}
