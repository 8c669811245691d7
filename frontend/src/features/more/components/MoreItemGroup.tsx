import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow, RowGroup } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import type { MoreItem } from '@/registry/feature';

export function MoreItemGroup({ items }: { items: readonly MoreItem[] }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      {items.map((item) => (
        <ListRow
          key={item.routeName}
          icon={item.icon}
          title={item.label}
          subtitle={item.description}
          onPress={() => navigation.dispatch(CommonActions.navigate(item.routeName))}
        />
      ))}
    </RowGroup>
  );
}
