import { Linking, Share } from 'react-native';

import type { SystemLinks } from '../systemLinks';

export const nativeSystemLinks: SystemLinks = {
  openSettings: () => Linking.openSettings(),
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
