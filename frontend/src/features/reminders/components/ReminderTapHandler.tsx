import { canViewFinance } from '@aboio/domain/access';
import { NavigationContainerRefContext } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
} from 'react';

import { useToast } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { usePlatformServices } from '@/platform/PlatformContext';
import { openFarm, useActiveFarmId, useAppDispatch, useFarms } from '@/store';

/** Opens Finanças on the farm of a tapped reminder. */
export function ReminderTapHandler({ children }: PropsWithChildren): ReactNode {
  const { notifications } = usePlatformServices();
  const navigation = useAppNavigation();
  const container = useContext(NavigationContainerRefContext);
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const activeFarmId = useActiveFarmId();
  const farms = useFarms();

  const openTappedFarm = useEffectEvent(() => {
    const farmId = notifications.getTappedFarmId();
    if (farmId === null) {
      return;
    }
    const farm = farms.find(({ id, permissions }) => id === farmId && canViewFinance(permissions));
    const isOnTab = container?.getRootState()?.routes.length === 1;
    // Switching farms unmounts every screen, which would discard an open form.
    if (farm && farm.id !== activeFarmId && isOnTab) {
      // The tap stays, for the handler that the other farm mounts.
      dispatch(openFarm(farm.id)).catch(showError);
      return;
    }
    notifications.clearTap();
    if (farm?.id === activeFarmId) {
      navigation.navigate('Tabs', { screen: 'Finance' }, { pop: true });
    }
  });

  useEffect(() => {
    openTappedFarm();
    return notifications.subscribeToTaps(() => openTappedFarm());
  }, [notifications]);

  return children;
}
