import mitt from 'mitt';

import type { NetworkMonitor } from '@/platform/network';

import type { DevControlGroup } from '../controls/devControl';
import { createStoredState } from './storedState';

const events = mitt<{ change: boolean }>();
const airplaneMode = createStoredState('airplaneMode', false);

function isConnected(): boolean {
  return navigator.onLine && !airplaneMode.get();
}

function emitChange(): void {
  events.emit('change', isConnected());
}

function setAirplaneMode(isEnabled: boolean): void {
  airplaneMode.set(isEnabled);
  emitChange();
}

window.addEventListener('online', emitChange);
window.addEventListener('offline', emitChange);

export const fakeNetwork: NetworkMonitor = {
  isConnected: () => Promise.resolve(isConnected()),
  subscribe(listener) {
    events.on('change', listener);
    return () => events.off('change', listener);
  },
};

export const networkControls: DevControlGroup = {
  title: 'Network',
  controls: [
    { id: 'network.disconnect', label: 'Go offline', run: () => setAirplaneMode(true) },
    { id: 'network.connect', label: 'Go online', run: () => setAirplaneMode(false) },
  ],
};
