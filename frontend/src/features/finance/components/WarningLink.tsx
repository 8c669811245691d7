import type { ReactNode } from 'react';

import { Icon, type IconName, Text, Touchable } from '@/components/ui';

interface WarningLinkProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** One line above the list of entries, which opens the records that need attention. */
export function WarningLink({ icon, label, onPress }: WarningLinkProps): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      className="min-h-touch flex-row items-center gap-3 rounded-control border border-warning-border bg-warning-tint px-3.5 py-2"
    >
      <Icon name={icon} size={20} color="warning" />
      <Text variant="label" color="warning" className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-forward" size={20} color="warning" />
    </Touchable>
  );
}
