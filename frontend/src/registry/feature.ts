import type { Permissions } from '@aboio/domain/access';
import type { ComponentType, PropsWithChildren } from 'react';

import type { IconName } from '@/components/ui';
import type { RouteName, TabName } from '@/navigation/routes';
import type { SyncTask } from '@/session/syncTask';

import type { TableDescriber } from './tableDescriber';

export interface ScreenDefinition {
  name: RouteName;
  component: ComponentType;
  /** When the screen exists. The default, `farm`, needs an open farm; `account` needs a user. */
  scope?: 'signedOut' | 'account' | 'farm';
  /** For a `farm` screen. It closes when a change of permissions makes this false. */
  isAllowed?: (permissions: Permissions) => boolean;
}

export interface TabDefinition {
  name: TabName;
  component: ComponentType;
}

export interface MoreItem {
  section: 'farm' | 'device' | 'help';
  label: string;
  description?: string;
  icon: IconName;
  /** A screen with no parameters. The item shows only while that screen is allowed. */
  routeName: RouteName;
}

/** What a feature can add to the app. A feature opens a new slot by declaration merging. */
export interface Contributions {
  screens: ScreenDefinition;
  tabs: TabDefinition;
  moreItems: MoreItem;
  tableDescribers: TableDescriber;
  syncTasks: SyncTask;
  /** Wraps every screen and sheet while a farm is open. */
  farmProviders: ComponentType<PropsWithChildren>;
  /** Rendered below the header of every tab. */
  tabBanners: ComponentType;
}

export type Feature = { [Slot in keyof Contributions]?: readonly Contributions[Slot][] };

export function listContributions<Slot extends keyof Contributions>(
  features: readonly Feature[],
  slot: Slot,
): Contributions[Slot][] {
  return features.flatMap((feature): readonly Contributions[Slot][] => feature[slot] ?? []);
}
