import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  IconButton,
  type IconName,
  type LabeledAction,
  Text,
  Toolbar,
  ToolbarButton,
} from '@/components/ui';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';

import { formatMeanWeightAndGain } from '../../labels';
import type { AnimalTotals } from '../../repositories/animalListRepository';
import { AnimalTotalsRow } from './AnimalTotalsRow';

interface AnimalTotalsBarProps {
  totals?: AnimalTotals;
  actions?: (LabeledAction & { icon: IconName })[];
}

function TotalsText({ headCount, meanWeightKg, gainKgPerDay }: AnimalTotals): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="label">{t('herd.animalCount', { count: headCount })}</Text>
      {meanWeightKg !== null && (
        <Text variant="caption" color="secondary">
          {formatMeanWeightAndGain(meanWeightKg, gainKgPerDay)}
        </Text>
      )}
    </>
  );
}

/** On a short screen, the totals and the actions share one line, which leaves room for the rows. */
export function AnimalTotalsBar({ totals, actions = [] }: AnimalTotalsBarProps): ReactNode {
  const isTall = useIsTallScreen();

  if (!isTall) {
    return (
      <View className="-my-1.5 flex-row items-center pl-1">
        <View className="flex-1 py-1">{totals && <TotalsText {...totals} />}</View>
        {actions.map((action) => (
          <IconButton key={action.icon} {...action} />
        ))}
      </View>
    );
  }
  return (
    <>
      <AnimalTotalsRow totals={totals} />
      {actions.length > 0 && (
        <Toolbar>
          {actions.map((action) => (
            <ToolbarButton key={action.icon} {...action} />
          ))}
        </Toolbar>
      )}
    </>
  );
}
