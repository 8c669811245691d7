import { canView } from '@aboio/domain/access';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContributions } from '@/registry/useContributions';
import { useActiveFarm } from '@/store';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { TAB_LAYOUTS } from './tabs';

const Tabs = createBottomTabNavigator<TabParamList>();

/** The tab bar already clears the bottom inset. */
function TabScene({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>;
}

export function TabNavigator(): ReactNode {
  const { permissions } = useActiveFarm();
  const definitions = useContributions('tabs');
  const tabs = TAB_LAYOUTS.filter(({ module }) => !module || canView(permissions, module)).flatMap(
    (layout) => definitions.filter((definition) => definition.name === layout.name),
  );

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
