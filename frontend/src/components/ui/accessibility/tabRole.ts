import { Platform } from 'react-native';

/** React Native maps `tab` to no iOS trait, so VoiceOver would read a tab as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
