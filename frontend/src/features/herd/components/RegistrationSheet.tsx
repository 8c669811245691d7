import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetProps } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';

export function RegistrationSheet({
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ActionSheet
      isOpen={isOpen}
      title={t('herd.register.action')}
      onClose={onClose}
      actions={[
        {
          icon: 'cow',
          label: t('herd.register.single'),
          description: t('herd.register.singleDescription'),
          onPress: () => navigation.navigate('AnimalForm'),
        },
        {
          icon: 'pricetags-outline',
          label: t('herd.register.batch'),
          description: t('herd.register.batchDescription'),
          onPress: () => navigation.navigate('AnimalBatchForm'),
        },
        {
          icon: 'baby-bottle-outline',
          label: t('herd.movementReasons.birth'),
          description: t('movements.descriptions.birth'),
          onPress: () => navigation.navigate('MovementForm', { reason: 'birth' }),
        },
        {
          icon: 'cart-outline',
          label: t('herd.movementReasons.purchase'),
          description: t('movements.descriptions.purchase'),
          onPress: () => navigation.navigate('MovementForm', { reason: 'purchase' }),
        },
        {
          icon: 'document-text-outline',
          label: t('herd.empty.import'),
          description: t('herd.register.importDescription'),
          onPress: () => navigation.navigate('HerdImport'),
        },
      ]}
    />
  );
}
