import { clsx } from 'clsx';
import { type ReactNode, use, useRef } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

import { LastPressedContext } from '../accessibility/screenReaderFocus';

/** The base of every tappable element. It has no double-tap guard, which suits keypad keys. */
export function Touchable({ className, onPress, ...pressableProps }: PressableProps): ReactNode {
  const viewRef = useRef<View>(null);
  const lastPressedRef = use(LastPressedContext);
  return (
    <Pressable
      ref={viewRef}
      role="button"
      className={clsx('active:opacity-60', className)}
      onPress={(event) => {
        lastPressedRef.current = viewRef;
        onPress?.(event);
      }}
      {...pressableProps}
    />
  );
}
