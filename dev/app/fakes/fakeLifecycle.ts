import mitt from 'mitt';

import type { AppLifecycle, LifecycleState } from '@/platform/appLifecycle';

import type { DevControlGroup } from '../controls/devControl';

const events = mitt<{ change: LifecycleState }>();

export const fakeLifecycle: AppLifecycle = {
  subscribe(listener) {
    events.on('change', listener);
    return () => events.off('change', listener);
  },
};

export const lifecycleControls: DevControlGroup = {
  title: 'App lifecycle',
  controls: [
    {
      id: 'lifecycle.background',
      label: 'Background',
      run: () => events.emit('change', 'background'),
    },
    {
      id: 'lifecycle.foreground',
      label: 'Foreground',
      run: () => events.emit('change', 'foreground'),
    },
  ],
};
