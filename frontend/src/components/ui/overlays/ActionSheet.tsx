import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type LabeledAction, useGuardedPress } from '../buttons/useGuardedPress';
import type { IconName } from '../content/Icon';
import { ListRow } from '../lists/ListRow';
import { BottomSheet, type SheetProps } from './BottomSheet';

export interface SheetAction extends LabeledAction {
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
}

function ActionRow({ action, onClose }: { action: SheetAction; onClose: () => void }): ReactNode {
  const { handlePress } = useGuardedPress(() => {
    onClose();
    return action.onPress();
  });
  return (
    <ListRow
      title={action.label}
      titleColor={action.isDestructive ? 'danger' : 'primary'}
      subtitle={action.description}
      icon={action.icon}
      iconTone={action.isDestructive ? 'error' : 'success'}
      trailing={null}
      onPress={handlePress}
    />
  );
}

/** Closes, then runs the chosen action. */
export function ActionSheet({
  actions,
  ...sheetProps
}: SheetProps & { actions: readonly SheetAction[] }): ReactNode {
  return (
    <BottomSheet {...sheetProps}>
      <View>
        {actions.map((action) => (
          <ActionRow key={action.label} action={action} onClose={sheetProps.onClose} />
        ))}
      </View>
    </BottomSheet>
  );
}
