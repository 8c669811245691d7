import { AppState } from 'react-native';

import type { AppLifecycle } from '../appLifecycle';

export const nativeLifecycle: AppLifecycle = {
  subscribe(listener) {
    let isInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (status) => {
      // iOS reports `inactive` behind Face ID and permission prompts, with the app still on screen.
      if (status === (isInBackground ? 'active' : 'background')) {
        isInBackground = !isInBackground;
        listener(isInBackground ? 'background' : 'foreground');
      }
    });
    return () => subscription.remove();
  },
};
