import { clsx } from 'clsx';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Text as NativeText, useWindowDimensions, View } from 'react-native';

import { UNKNOWN_VALUE } from '@/i18n';
import { fonts, type ForegroundColor, foregroundColors, typography } from '@/theme';

import { Touchable } from '../buttons/Touchable';
import { Card } from './Card';
import { estimateTextWidthEm } from './estimateTextWidth';
import { MAX_FONT_SCALE, Text } from './Text';

const UNIT_FONT_RATIO = 0.58;

interface MetricValueProps {
  value: string;
  unit?: string;
  variant?: 'metric' | 'display';
  color?: ForegroundColor;
}

/** A figure on one line that shrinks to its container's width, so no digit is ever cut off. */
export function MetricValue({
  value,
  unit,
  variant = 'metric',
  color,
}: MetricValueProps): ReactNode {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const suffix = unit && value !== UNKNOWN_VALUE ? ` ${unit}` : '';
  const widthEm = estimateTextWidthEm(value) + estimateTextWidthEm(suffix) * UNIT_FONT_RATIO;
  const fontSize = Math.min(typography[variant].fontSize * fontScale, availableWidth / widthEm);

  return (
    <View
      className="self-stretch"
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width || Infinity)}
    >
      <Text
        variant={variant}
        color={color}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: typography[variant].lineHeight * fontScale }}
      >
        {value}
        <NativeText
          allowFontScaling={false}
          style={{
            fontFamily: fonts.medium,
            fontSize: fontSize * UNIT_FONT_RATIO,
            letterSpacing: 0,
            color: foregroundColors[color === 'inverse' ? 'inverseMuted' : 'secondary'],
          }}
        >
          {suffix}
        </NativeText>
      </Text>
    </View>
  );
}

interface MetricProps extends Omit<MetricValueProps, 'variant'> {
  label: string;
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
      <Text variant="caption" color="muted">
        {label}
      </Text>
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
    <View role="group" aria-label={label} className={className}>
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
    <View role="group" aria-label={label} className="flex-1 justify-between">
      <Text variant="caption" color="inverseMuted">
        {label}
      </Text>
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
      <View role="group" aria-label={label}>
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
