import { navigationRef } from '@/navigation/navigationRef';
import type { RouteLink } from '@/navigation/routes';

import type { DevControlGroup } from './devControl';

/** `input` is a `RouteLink` in JSON. Returns the top route's name, which a discard guard may keep. */
function resetToRoute(input: string): string | undefined {
  navigationRef.resetRoot({ routes: [JSON.parse(input) as RouteLink] });
  return navigationRef.getRootState()?.routes.at(-1)?.name;
}

export const navigationControls: DevControlGroup = {
  title: 'Navigation',
  controls: [
    {
      id: 'navigation.reset',
      label: 'Show only this screen',
      defaultInput: '{"name":"Tabs"}',
      run: resetToRoute,
    },
    {
      id: 'navigation.listRoutes',
      label: 'List screens',
      run: () => navigationRef.getRootState()?.routeNames,
    },
  ],
};
