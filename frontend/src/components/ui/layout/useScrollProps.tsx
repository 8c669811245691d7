import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme';

import { useToast } from '../overlays/toastContext';

const PAGE_PADDING = 16;
const FLOATING_ACTION_CLEARANCE = 72;

export interface ScrollOptions {
  /** Enables pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Adds bottom padding, so the last row can scroll clear of a `FloatingAction`. */
  hasFloatingAction?: boolean;
}

type ScrollProps = Pick<
  ScrollViewProps,
  | 'contentContainerStyle'
  | 'keyboardDismissMode'
  | 'keyboardShouldPersistTaps'
  | 'refreshControl'
  | 'tabIndex'
>;

/** The page padding and pull to refresh that `ScrollBody` and `CardList` share. */
export function useScrollProps({ onRefresh, hasFloatingAction }: ScrollOptions): ScrollProps {
  const insets = useSafeAreaInsets();
  const { showError } = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.().catch(showError);
    setIsRefreshing(false);
  }

  return {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentContainerStyle: {
      paddingTop: PAGE_PADDING,
      paddingHorizontal: PAGE_PADDING,
      paddingBottom:
        PAGE_PADDING + insets.bottom + (hasFloatingAction ? FLOATING_ACTION_CLEARANCE : 0),
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        colors={[colors.brand.primary]}
        tintColor={colors.brand.primary}
      />
    ),
  };
}
