import type { Module } from '@aboio/domain/access';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, ListRow } from '@/components/ui';

const MODULE_ICONS: Record<Module, IconName> = {
  herd: 'cow',
  field: 'grass',
  finance: 'wallet-outline',
  reports: 'bar-chart-outline',
  members: 'people-outline',
};

interface ModuleRowProps {
  module: Module;
  hasAccess: boolean;
  trailing?: ReactNode;
}

export function ModuleRow({ module, hasAccess, trailing }: ModuleRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={MODULE_ICONS[module]}
      iconTone={hasAccess ? 'success' : 'neutral'}
      title={t(`members.modules.${module}.name`)}
      subtitle={t(`members.modules.${module}.hint`)}
      trailing={trailing}
    />
  );
}
