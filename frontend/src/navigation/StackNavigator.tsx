import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { ConfirmProvider, OverlayHost, OverlayProvider } from '@/components/ui';
import type { ScreenDefinition } from '@/registry/feature';
import { colors } from '@/theme';

import { navigationRef } from './navigationRef';
import type { RouteName, StackParamList } from './routes';

const Stack = createStackNavigator<StackParamList>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brand.primary,
    background: colors.surface.page,
  },
};

/** The stack leaves a screen touchable while the next slides in, so a double tap would open two. */
function StackScene({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return (
    <View collapsable={false} style={{ flex: 1, pointerEvents: isFocused ? 'auto' : 'none' }}>
      {children}
    </View>
  );
}

interface StackNavigatorProps {
  initialRouteName: RouteName;
  screens: readonly ScreenDefinition[];
  /** The first provider is the outermost. */
  providers?: readonly ComponentType<PropsWithChildren>[];
}

export function StackNavigator({
  initialRouteName,
  screens,
  providers = [],
}: StackNavigatorProps): ReactNode {
  const navigator = (
    <OverlayHost>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
        screenLayout={({ children }) => <StackScene>{children}</StackScene>}
      >
        {screens.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </OverlayHost>
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      <OverlayProvider>
        <ConfirmProvider>
          {providers.reduceRight(
            (children, Provider) => (
              <Provider>{children}</Provider>
            ),
            navigator,
          )}
        </ConfirmProvider>
      </OverlayProvider>
    </NavigationContainer>
  );
}
