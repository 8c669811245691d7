import { type NavigatorScreenParams, useNavigation, useRoute } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

export type TabName = 'Herd' | 'Field' | 'Finance' | 'Reports' | 'More';
export type TabParamList = Record<TabName, undefined>;

/** The parameters of each screen. A feature adds its own screens by declaration merging. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}

export type RouteName = keyof RouteParams;

/** React Navigation needs a type alias, which unlike an interface has an index signature. */
export type StackParamList = { [Name in RouteName]: RouteParams[Name] };

export type AppNavigation = StackNavigationProp<StackParamList>;

/** A screen with its parameters. */
export type RouteLink = {
  [Name in RouteName]: { name: Name; params: RouteParams[Name] };
}[RouteName];

/** Inside a sheet, only `navigate`, `goBack` and `dispatch` are available. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function useRouteParams<Name extends RouteName>(routeName: Name): RouteParams[Name] {
  const route = useRoute();
  if (route.name !== routeName) {
    throw new Error(`routeName must be ${route.name} in this screen, received ${routeName}`);
  }
  return route.params as RouteParams[Name];
}
