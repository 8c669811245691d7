import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { HeaderSurface } from '@/components/ui';
import { useContributions } from '@/registry/useContributions';

import { FarmSwitcher } from './FarmSwitcher';
import { SyncBadge } from './SyncBadge';

/** The header of a tab: farm switcher, title and sync badge, with `children` below them. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const banners = useContributions('tabBanners');
  const titleBar = (
    <View className="flex-row items-center gap-3 px-4 pb-2 pt-1">
      <FarmSwitcher title={title} />
      <SyncBadge />
    </View>
  );

  return (
    <>
      <HeaderSurface titleBar={titleBar}>{children}</HeaderSurface>
      {banners.map((Banner, index) => (
        <Banner key={index} />
      ))}
    </>
  );
}
