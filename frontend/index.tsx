// Must stay first: other modules read these globals as they load.
import '@/platform/native/polyfills';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createNativeServices, nativeComponents } from '@/platform/native';
import { App } from '@/root/App';

const services = createNativeServices();

function NativeApp(): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} components={nativeComponents} />
    </SafeAreaProvider>
  );
}

registerRootComponent(NativeApp);
