import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every tappable element. It has no double-tap guard, which suits keypad keys. */
export function Touchable({ className, ...pressableProps }: PressableProps): ReactNode {
  return (
    <Pressable role="button" className={clsx('active:opacity-60', className)} {...pressableProps} />
  );
}
