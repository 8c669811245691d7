import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../keepAwake';

const TAG = 'aboio';

export function createKeepAwake(): KeepAwake {
  let lockCount = 0;

  // Android fails to deactivate once the activity is destroyed, and the tag that it then keeps
  // makes it skip each later activation. So an activation deactivates first.
  async function applyLockCount(): Promise<void> {
    await deactivateKeepAwake(TAG);
    if (lockCount > 0) {
      await activateKeepAwakeAsync(TAG);
    }
  }

  function changeLockCount(delta: number): void {
    lockCount += delta;
    applyLockCount().catch(console.warn);
  }

  return {
    acquireLock() {
      changeLockCount(1);
      return () => changeLockCount(-1);
    },
  };
}
