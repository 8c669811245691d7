import { NavigationRouteContext, useScrollToTop } from '@react-navigation/native';
import { type ReactNode, use } from 'react';

interface ScrollToTopProps {
  scrollRef: Parameters<typeof useScrollToTop>[0];
}

function TabPressListener({ scrollRef }: ScrollToTopProps): null {
  useScrollToTop(scrollRef);
  return null;
}

/** Scrolls up when the open tab is pressed again. `useScrollToTop` throws outside a screen. */
export function ScrollToTopOnTabPress({ scrollRef }: ScrollToTopProps): ReactNode {
  return use(NavigationRouteContext) && <TabPressListener scrollRef={scrollRef} />;
}
