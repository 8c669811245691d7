import type { KeepAwake } from '@/platform/keepAwake';

/** Sets `data-keep-awake` on the page's body while a lock is held. */
export const fakeKeepAwake: KeepAwake = {
  acquireLock() {
    document.body.toggleAttribute('data-keep-awake', true);
    return () => document.body.toggleAttribute('data-keep-awake', false);
  },
};
