import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '../buttons/Touchable';
import { Text } from './Text';

const VARIANT_CLASSES = {
  plain: 'border border-surface-border bg-surface-card',
  highlight: 'border border-brand-soft bg-brand-subtle',
  selected: 'border-2 border-brand-primary bg-surface-card',
  dark: 'border border-surface-dark bg-surface-dark',
};

interface CardProps extends PropsWithChildren {
  variant?: keyof typeof VARIANT_CLASSES;
  title?: string;
  /** Shown to the right of `title`. */
  accessory?: ReactNode;
  onPress?: () => void;
  className?: string;
  testID?: string;
}

export function Card({
  variant = 'plain',
  title,
  accessory,
  onPress,
  className,
  testID,
  children,
}: CardProps): ReactNode {
  const containerProps = {
    testID,
    className: clsx('rounded-card p-4', VARIANT_CLASSES[variant], className),
  };
  const content = (
    <>
      {title !== undefined && (
        <View className="mb-3 flex-row items-center gap-2">
          <Text role="heading" variant="bodyStrong" className="flex-1">
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} {...containerProps}>
        {content}
      </Touchable>
    );
  }
  return <View {...containerProps}>{content}</View>;
}
