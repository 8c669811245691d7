import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, MAX_COMPACT_FONT_SCALE, TAB_ROLE, Text, Touchable } from '@/components/ui';

import type { TabName } from './routes';
import { TAB_LAYOUTS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const tabs = TAB_LAYOUTS.filter((tab) => state.routeNames.includes(tab.name));

  function openTab(name: TabName): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-surface-border bg-surface-card px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabs.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'success' : 'muted';
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => openTab(name)}
            className="flex-1 items-center gap-0.5 pb-1.5 pt-2"
          >
            <View
              className={clsx(
                'h-[30px] w-14 items-center justify-center overflow-hidden rounded-full',
                isSelected && 'bg-brand-tint',
              )}
            >
              <Icon name={icon} size={23} color={color} />
            </View>
            <Text
              variant="caption"
              weight="semibold"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
