import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';

import type { LotSummary } from '../repositories/lotRepository';

export function LotActionBar({ lot }: { lot: LotSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasAnimals = lot.headCount > 0;
  const acceptsAnimals = lot.active && lot.deletedAt === null;
  if (!hasAnimals && !acceptsAnimals) {
    return null;
  }
  return (
    <ActionBar direction="row">
      {acceptsAnimals && (
        <Button
          variant={hasAnimals ? 'outline' : 'primary'}
          icon={hasAnimals ? undefined : 'enter-outline'}
          label={t('lots.detail.moveIn')}
          onPress={() => navigation.navigate('MovementForm', { toLotId: lot.id })}
          className="flex-1"
        />
      )}
      {hasAnimals && (
        <Button
          label={t('lots.detail.move')}
          onPress={() => navigation.navigate('MovementForm', { lotId: lot.id })}
          className="flex-1"
        />
      )}
    </ActionBar>
  );
}
