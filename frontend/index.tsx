// Must stay first: other modules read these globals as they load.
import '@/platform/native/polyfills';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createNativeServices, nativeComponents } from '@/platform/native';
import { App } from '@/root/App';
import { FEATURES } from '@/root/features';
import { createStore } from '@/store/createStore';

const platform = { services: createNativeServices(), components: nativeComponents };
const store = createStore(platform.services, FEATURES);

function NativeApp(): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App platform={platform} store={store} />
    </SafeAreaProvider>
  );
}

registerRootComponent(NativeApp);
