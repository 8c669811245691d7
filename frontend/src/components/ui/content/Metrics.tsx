import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Touchable } from '../buttons/Touchable';
import { Card } from './Card';
import { FittedLabel } from './FittedLabel';
import { MetricValue, type MetricValueProps } from './MetricValue';
import { Text } from './Text';

interface MetricProps extends Omit<MetricValueProps, 'variant'> {
  label: string;
}

/** Has a screen reader speak the label and the figure as one item. */
function getGroupProps(label: string, { value, unit = '' }: MetricValueProps): ViewProps {
  return {
    accessible: true,
    role: 'group',
    'aria-label': label,
    accessibilityValue: { text: `${value} ${unit}` },
  };
}

interface MetricTileProps extends MetricProps {
  onPress?: () => void;
  isSelected?: boolean;
}

/** Goes inside a `MetricRow`. */
export function MetricTile({
  label,
  onPress,
  isSelected,
  ...valueProps
}: MetricTileProps): ReactNode {
  const className = clsx(
    'flex-1 justify-between gap-0.5 rounded-card bg-surface-card',
    isSelected ? 'border-2 border-brand-primary p-[11px]' : 'border border-surface-border p-3',
  );
  const content = (
    <>
      <FittedLabel label={label} variant="caption" color="muted" />
      <MetricValue {...valueProps} />
    </>
  );

  if (onPress) {
    const role = isSelected === undefined ? 'button' : 'radio';
    return (
      <Touchable role={role} aria-checked={isSelected} onPress={onPress} className={className}>
        {content}
      </Touchable>
    );
  }
  return (
    <View {...getGroupProps(label, valueProps)} className={className}>
      {content}
    </View>
  );
}

export function MetricRow({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row gap-2">{children}</View>;
}

/** A figure on the green header. Goes inside a `MetricRow`. */
export function HeaderMetric({ label, ...valueProps }: MetricProps & MetricValueProps): ReactNode {
  return (
    <View {...getGroupProps(label, valueProps)} className="flex-1 justify-between">
      <FittedLabel label={label} variant="caption" color="inverseMuted" />
      <MetricValue color="inverse" {...valueProps} />
    </View>
  );
}

interface HeroMetricProps extends MetricProps, PropsWithChildren {
  caption?: string;
}

export function HeroMetric({
  label,
  caption,
  children,
  ...valueProps
}: HeroMetricProps): ReactNode {
  return (
    <Card variant="highlight" className="gap-3">
      <View {...getGroupProps(label, valueProps)}>
        <Text variant="overline" color="brand">
          {label}
        </Text>
        <MetricValue variant="display" {...valueProps} />
        {caption !== undefined && (
          <Text variant="helper" color="secondary">
            {caption}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}
