export type LifecycleState = 'foreground' | 'background';

export interface AppLifecycle {
  /** Reports each change of state. Returns a function that removes `listener`. */
  subscribe: (listener: (state: LifecycleState) => void) => () => void;
}
