import { CommonActions } from '@react-navigation/native';

import { useAppNavigation } from '@/navigation/routes';

import type { RouteLink } from '../contributions';

export function useOpenLink(): (link: RouteLink) => void {
  const navigation = useAppNavigation();
  return ({ name, params }) => navigation.dispatch(CommonActions.navigate(name, params));
}
