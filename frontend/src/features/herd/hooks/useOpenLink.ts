import { CommonActions } from '@react-navigation/native';

import { type RouteLink, useAppNavigation } from '@/navigation/routes';

export function useOpenLink(): (link: RouteLink) => void {
  const navigation = useAppNavigation();
  return ({ name, params }) => navigation.dispatch(CommonActions.navigate(name, params));
}
