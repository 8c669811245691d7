import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';

import { App } from '@/root/App';
import { FEATURES } from '@/root/features';
import { createStore } from '@/store/createStore';

import { exposeControls } from './controls/devControl';
import { CONTROL_GROUPS, fakeComponents, fakeServices } from './fakes';
import { installFontScale } from './fakes/fakeFontScale';
import { installScreenReader } from './fakes/fakeScreenReader';
import { PreviewFrame } from './PreviewFrame';

// Detaches inactive tabs and screens, as on a phone.
enableScreens();
installFontScale();
installScreenReader();
exposeControls(CONTROL_GROUPS);

const platform = { services: fakeServices, components: fakeComponents };
const store = createStore(platform.services, FEATURES);

function PreviewApp(): ReactNode {
  return (
    <PreviewFrame controlGroups={CONTROL_GROUPS}>
      <App platform={platform} store={store} />
    </PreviewFrame>
  );
}

registerRootComponent(PreviewApp);
