import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackParamList } from './routes';

/** The mounted navigator, for code outside React. Components use `useAppNavigation`. */
export const navigationRef = createNavigationContainerRef<StackParamList>();
