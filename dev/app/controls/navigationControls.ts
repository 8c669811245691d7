import { navigationRef } from '@/navigation/navigationRef';
import type { RouteLink } from '@/navigation/routes';

import type { DevControlGroup } from './devControl';

export const navigationControls: DevControlGroup = {
  title: 'Navigation',
  controls: [
    {
      id: 'navigation.reset',
      label: 'Show only this screen',
      defaultInput: '{"name":"Tabs"}',
      run: (input) => navigationRef.resetRoot({ routes: [JSON.parse(input) as RouteLink] }),
    },
    {
      id: 'navigation.listRoutes',
      label: 'List screens',
      run: () => navigationRef.getRootState()?.routeNames,
    },
  ],
};
