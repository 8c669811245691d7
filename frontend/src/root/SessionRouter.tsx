import { type ReactNode, useState } from 'react';

import { AppLockGate } from '@/features/security/components/AppLockGate';
import { LockedFarmScreen } from '@/features/subscription/screens/LockedFarmScreen';
import { FarmDownloadScreen } from '@/features/sync/screens/FarmDownloadScreen';
import { StackNavigator } from '@/navigation/StackNavigator';
import { TabNavigator } from '@/navigation/TabNavigator';
import { useFarmScreens } from '@/navigation/useFarmScreens';
import { useContributions } from '@/registry/useContributions';
import { useActiveFarm, useAppSelector } from '@/store';
import { AccountContext, ActiveFarmContext } from '@/store/sessionContexts';

import { DatabaseFailureScreen } from './FailureScreens';
import { LaunchScreen } from './LaunchScreen';

/** A farm that is still downloading must not look like an empty one. */
function FarmHome(): ReactNode {
  const { isDownloaded } = useActiveFarm();
  const [isSkipped, setIsSkipped] = useState(false);
  return isDownloaded || isSkipped ? (
    <TabNavigator />
  ) : (
    <FarmDownloadScreen onSkip={() => setIsSkipped(true)} />
  );
}

function FarmNavigator(): ReactNode {
  const providers = useContributions('farmProviders');
  const screens = useFarmScreens();
  const { access } = useActiveFarm();

  // The sync screen stays, because the records of a locked farm still upload.
  if (access.level === 'locked') {
    return (
      <StackNavigator
        key="locked"
        initialRouteName="LockedFarm"
        screens={[
          { name: 'LockedFarm', component: LockedFarmScreen },
          ...screens.filter(({ name, scope }) => scope === 'account' || name === 'SyncStatus'),
        ]}
      />
    );
  }
  return (
    <StackNavigator
      initialRouteName="Tabs"
      screens={[{ name: 'Tabs', component: FarmHome }, ...screens]}
      providers={providers}
    />
  );
}

/** Each phase and each farm mounts its own navigator, so no screen or sheet outlives them. */
export function SessionRouter(): ReactNode {
  const screens = useContributions('screens');
  const phase = useAppSelector(({ session }) => session.phase);
  const error = useAppSelector(({ session }) =>
    session.phase === 'failed' ? session.error : null,
  );
  const account = useAppSelector(({ session }) =>
    session.phase === 'signedIn' ? session.snapshot.account : null,
  );
  const farm = useAppSelector(({ session }) =>
    session.phase === 'signedIn'
      ? session.snapshot.farms.find(({ id }) => id === session.activeFarmId)
      : undefined,
  );

  if (phase === 'restoring') {
    return <LaunchScreen />;
  }
  if (error) {
    return <DatabaseFailureScreen error={error} />;
  }
  if (!account) {
    return (
      <StackNavigator
        initialRouteName="SignIn"
        screens={screens.filter(({ scope }) => scope === 'signedOut')}
      />
    );
  }
  return (
    <AccountContext value={account}>
      <AppLockGate>
        {farm ? (
          <ActiveFarmContext value={farm}>
            <FarmNavigator key={farm.id} />
          </ActiveFarmContext>
        ) : (
          <StackNavigator
            initialRouteName="FarmPicker"
            screens={screens.filter(({ scope }) => scope === 'account')}
          />
        )}
      </AppLockGate>
    </AccountContext>
  );
}
