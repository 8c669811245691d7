import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '../layout/ActionBar';

/** Keeps the error line below the focused field visible. */
const FOCUSED_FIELD_MARGIN = 40;
const FIELD_GAP = 16;

/** Null outside a `FormBody`. */
export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);

/** Scrolling fields above an action bar. Both stay above the keyboard. */
export function FormBody({
  actions,
  children,
}: PropsWithChildren<{ actions: ReactNode }>): ReactNode {
  const insets = useSafeAreaInsets();
  const isAnimated = !useReducedMotion();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [actionBarHeight, setActionBarHeight] = useState(0);

  const scrollToField = useCallback(
    (field: View) => {
      if (contentRef.current) {
        field.measureLayout(contentRef.current, (_left, top) =>
          scrollViewRef.current?.scrollTo({ y: top - FIELD_GAP, animated: isAnimated }),
        );
      }
    },
    [isAnimated],
  );

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        tabIndex={0}
        bottomOffset={actionBarHeight - insets.bottom + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        // The number pads of iOS have no key that closes them.
        keyboardDismissMode="interactive"
        style={{ flex: 1 }}
      >
        <View ref={contentRef} style={{ padding: FIELD_GAP, gap: FIELD_GAP }}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}
      >
        <ActionBar>{actions}</ActionBar>
      </KeyboardStickyView>
    </>
  );
}
