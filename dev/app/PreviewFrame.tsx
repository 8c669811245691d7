import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { colors } from '@/theme';

import { ControlPanel } from './controls/ControlPanel';
import type { DevControlGroup } from './controls/devControl';

const MIN_DESKTOP_WIDTH = 800;
const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const DESKTOP_MARGIN = 20;

const MIN_NOTCHED_PHONE_HEIGHT = 740;
const NOTCHED_PHONE_INSETS = { top: 44, bottom: 20, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 24, bottom: 0, left: 0, right: 0 };

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    backgroundColor: colors.surface.track,
  },
  phone: { overflow: 'hidden' },
  bezel: { borderRadius: 32, boxShadow: `0 0 0 8px ${colors.surface.dark}` },
});

interface PreviewFrameProps extends PropsWithChildren {
  controlGroups: readonly DevControlGroup[];
}

/** Gives the app a phone's size and safe areas. A desktop also shows the controls beside it. */
export function PreviewFrame({ controlGroups, children }: PreviewFrameProps): ReactNode {
  const viewport = useWindowDimensions();
  const isDesktop = viewport.width >= MIN_DESKTOP_WIDTH;
  const width = isDesktop ? PHONE_WIDTH : viewport.width;
  const height = isDesktop
    ? Math.min(PHONE_HEIGHT, viewport.height - 2 * DESKTOP_MARGIN)
    : viewport.height;
  const insets = height >= MIN_NOTCHED_PHONE_HEIGHT ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS;

  return (
    <View style={styles.page}>
      <View role="main" style={[styles.phone, isDesktop && styles.bezel, { width, height }]}>
        <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
          <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
      {isDesktop && <ControlPanel groups={controlGroups} height={height} />}
    </View>
  );
}
