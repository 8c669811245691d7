import { createContext, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

export type ViewRef = RefObject<View | null>;

/** The control that was pressed last. It gets the focus back from an overlay that it opened. */
export const LastPressedContext = createContext<RefObject<ViewRef | null>>({ current: null });

/** Does nothing when the view has unmounted. */
export function moveScreenReaderFocus(viewRef: ViewRef | null): void {
  if (viewRef?.current) {
    AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
  }
}
