import { StackActions } from '@react-navigation/native';

import { type RouteLink, useAppNavigation } from '@/navigation/routes';

/** Pushes, so that one report can open over another. The second tap of a double tap is ignored. */
export function usePushLink(): (link: RouteLink) => void {
  const navigation = useAppNavigation();
  return ({ name, params }) => {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push(name, params));
    }
  };
}
