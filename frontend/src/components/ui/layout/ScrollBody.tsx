import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { ScrollView } from 'react-native';

import { KeyboardSpacer } from './KeyboardSpacer';
import { ScrollToTopOnTabPress } from './ScrollToTopOnTabPress';
import { type ScrollOptions, useScrollProps } from './useScrollProps';

/** A padded, scrolling column with 12 points between its children. */
export function ScrollBody({
  children,
  ...scrollOptions
}: PropsWithChildren<ScrollOptions>): ReactNode {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(scrollOptions);
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={[contentContainerStyle, { flexGrow: 1, gap: 12 }]}
      {...scrollProps}
    >
      {children}
      <KeyboardSpacer />
      <ScrollToTopOnTabPress scrollRef={scrollRef} />
    </ScrollView>
  );
}
