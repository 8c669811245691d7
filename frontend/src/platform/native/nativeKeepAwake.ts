import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { v4 as createId } from 'uuid';

import type { KeepAwake } from '../keepAwake';

export const nativeKeepAwake: KeepAwake = {
  acquireLock() {
    const tag = createId();
    // On Android both calls reject when the activity has been destroyed.
    const activation = activateKeepAwakeAsync(tag).catch(console.warn);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(console.warn);
    };
  },
};
