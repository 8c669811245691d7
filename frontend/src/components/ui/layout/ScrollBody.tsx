import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { KeyboardSpacer } from './KeyboardSpacer';
import { type ScrollOptions, useScrollProps } from './useScrollProps';

/** A padded, scrolling column with 12 points between its children. */
export function ScrollBody({
  children,
  ...scrollOptions
}: PropsWithChildren<ScrollOptions>): ReactNode {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(scrollOptions);
  return (
    <ScrollView
      contentContainerStyle={[contentContainerStyle, { flexGrow: 1, gap: 12 }]}
      {...scrollProps}
    >
      {children}
      <KeyboardSpacer />
    </ScrollView>
  );
}
