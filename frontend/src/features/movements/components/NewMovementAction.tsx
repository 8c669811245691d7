import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, ActionSheet, Button } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarm } from '@/store';

import { REASON_STYLES } from '../labels';
import { DRAFT_REASONS } from '../movementDraft';
import { canRecordMovement } from '../movementPolicy';

export function NewMovementAction(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { permissions } = useActiveFarm();
  const [isOpen, setIsOpen] = useState(false);
  const reasons = DRAFT_REASONS.filter((reason) => canRecordMovement(permissions, reason));

  return (
    <ActionBar>
      <Button icon="add" label={t('movements.new')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        title={t('movements.new')}
        actions={reasons.map((reason) => ({
          icon: REASON_STYLES[reason].icon,
          label: t(`movements.actions.${reason}`),
          description: t(`movements.descriptions.${reason}`),
          onPress: () => navigation.navigate('MovementForm', { reason }),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </ActionBar>
  );
}
