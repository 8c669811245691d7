import { TRADE_KINDS } from '@aboio/domain/finance';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, FloatingAction } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useCanEdit } from '@/store';

const KIND_ICONS = { purchase: 'log-in-outline', sale: 'log-out-outline' } as const;

/** A trade starts as a movement, which needs the herd permission. */
export function AddTradeAction(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const canEditHerd = useCanEdit('herd');
  if (!canEditHerd) {
    return null;
  }
  return (
    <>
      <FloatingAction label={t('trades.list.add')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        title={t('trades.list.add')}
        actions={TRADE_KINDS.map((kind) => ({
          label: t(`finance.linked.${kind}`),
          description: t(`trades.list.addHints.${kind}`),
          icon: KIND_ICONS[kind],
          onPress: () => navigation.navigate('MovementForm', { reason: kind }),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
