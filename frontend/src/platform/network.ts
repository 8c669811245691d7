/** Whether the phone has a network link. A link does not imply that the server is reachable. */
export interface NetworkMonitor {
  isConnected: () => Promise<boolean>;
  /** Returns a function that removes `listener`. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}
