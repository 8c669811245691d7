import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Toolbar, ToolbarButton } from '@/components/ui';

import type { AnimalList } from '../hooks/useAnimalList';
import type { IdSelection } from '../hooks/useIdSelection';

interface SelectionToolbarProps {
  list: AnimalList;
  selection: IdSelection;
}

export function SelectionToolbar({ list, selection }: SelectionToolbarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Toolbar>
      <ToolbarButton
        icon="checkmark-done"
        label={t('herd.selection.selectAll', { count: list.totals?.headCount ?? 0 })}
        onPress={async () => selection.addIds(await list.listMatchingIds())}
      />
      {selection.selectedIds.size > 0 && (
        <ToolbarButton
          icon="square-outline"
          label={t('herd.selection.clear')}
          onPress={selection.clearIds}
        />
      )}
    </Toolbar>
  );
}
