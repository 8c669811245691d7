import { clsx } from 'clsx';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Text as NativeText, View, type ViewProps } from 'react-native';

import { UNKNOWN_VALUE } from '@/i18n';
import { fonts, type ForegroundColor, foregroundColors, typography } from '@/theme';

import { Touchable } from '../buttons/Touchable';
import { Card } from './Card';
import { estimateTextWidthEm } from './estimateTextWidth';
import { useFontScale } from './fontScale';
import { Text } from './Text';

const UNIT_FONT_RATIO = 0.58;
/** Below this size the unit would be unreadable, so it wraps to a second line instead. */
const MIN_ONE_LINE_FONT_SIZE = 17;

interface MetricValueProps {
  value: string;
  unit?: string;
  variant?: 'metric' | 'display';
  color?: ForegroundColor;
}

/** A figure that shrinks to its container's width, so no digit is ever cut off. */
export function MetricValue({
  value,
  unit,
  variant = 'metric',
  color,
}: MetricValueProps): ReactNode {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const fontScale = useFontScale(variant);
  const suffix = unit && value !== UNKNOWN_VALUE ? ` ${unit}` : '';
  const valueWidthEm = estimateTextWidthEm(value);
  const oneLineFontSize =
    availableWidth / (valueWidthEm + estimateTextWidthEm(suffix) * UNIT_FONT_RATIO);
  const fontSize = Math.min(
    typography[variant].fontSize * fontScale,
    Math.max(oneLineFontSize, MIN_ONE_LINE_FONT_SIZE),
    availableWidth / valueWidthEm,
  );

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
            fontSize: Math.max(fontSize, MIN_ONE_LINE_FONT_SIZE) * UNIT_FONT_RATIO,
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
