import type { Module } from '@aboio/domain/access';

import type { IconName } from '@/components/ui';

import type { TabName } from './routes';

export interface TabLayout {
  name: TabName;
  icon: IconName;
  /** The permission that shows the tab. */
  module?: Module;
}

export const TAB_LAYOUTS: readonly TabLayout[] = [
  { name: 'Herd', icon: 'cow', module: 'herd' },
  { name: 'Field', icon: 'grass', module: 'field' },
  { name: 'Finance', icon: 'wallet-outline', module: 'finance' },
  { name: 'Reports', icon: 'bar-chart-outline', module: 'reports' },
  { name: 'More', icon: 'menu-outline' },
];
