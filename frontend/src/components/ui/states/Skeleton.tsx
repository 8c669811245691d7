import { clsx } from 'clsx';
import { range } from 'es-toolkit';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RowGroup } from '../lists/RowGroup';

/** A grey block whose size and radius come from `className`. Goes inside a `Skeleton`. */
export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={clsx('bg-surface-track', className)} />;
}

interface SkeletonProps {
  /** Set to false inside a body or list, which has the page padding already. */
  isPadded?: boolean;
}

export function Skeleton({
  isPadded = true,
  children,
}: PropsWithChildren<SkeletonProps>): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity],
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.states.loading')}
      className={clsx('overflow-hidden', isPadded && 'flex-1 p-4')}
    >
      <Animated.View style={[{ gap: 12 }, pulseStyle]}>{children}</Animated.View>
    </View>
  );
}

function SkeletonRows({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <RowGroup>
      {range(rowCount).map((index) => (
        <View key={index} className="flex-row items-center gap-3 py-3">
          <SkeletonBlock className="h-11 w-11 rounded-control" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
            <SkeletonBlock className="h-3 w-2/5 rounded-full" />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

export function ListSkeleton({
  rowCount = 6,
  isPadded,
}: SkeletonProps & { rowCount?: number }): ReactNode {
  return (
    <Skeleton isPadded={isPadded}>
      <SkeletonRows rowCount={rowCount} />
    </Skeleton>
  );
}

/** Metric tiles, a chart and a few rows. */
export function DetailSkeleton({ isPadded }: SkeletonProps): ReactNode {
  return (
    <Skeleton isPadded={isPadded}>
      <View className="flex-row gap-2">
        {range(3).map((index) => (
          <SkeletonBlock key={index} className="h-[72px] flex-1 rounded-card" />
        ))}
      </View>
      <SkeletonBlock className="h-48 rounded-card" />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}
