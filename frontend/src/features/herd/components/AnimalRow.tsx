import { calculateGainPerDay } from '@aboio/domain/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  canPrintOnEarTag,
  EarTag,
  ListRow,
  type ListRowProps,
  StatusPill,
  Text,
} from '@/components/ui';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import { formatAdg, formatNumber, joinDetails, UNKNOWN_VALUE } from '@/i18n';
import { useToday } from '@/store';

import type { AnimalProps } from '../contributions';
import { formatAge, formatCategory, formatLotName, formatPaddockName } from '../labels';

function AnimalFigures({ animal, showsGain }: AnimalProps & { showsGain: boolean }): ReactNode {
  const { t } = useTranslation();
  if (animal.status !== 'active') {
    return <StatusPill label={t(`herd.statuses.${animal.sex}.${animal.status}`)} />;
  }
  if (animal.lastWeightKg === null) {
    return <Text color="muted">{UNKNOWN_VALUE}</Text>;
  }
  const gainKgPerDay = calculateGainPerDay(animal.lastGainKg, animal.lastGainDayCount);
  return (
    <>
      <Text variant="bodyStrong" isTabular>
        {formatNumber(animal.lastWeightKg)}
        <Text variant="caption" color="muted">{` ${t('common.units.kg')}`}</Text>
      </Text>
      {showsGain && gainKgPerDay !== null && (
        <Text variant="caption" weight="semibold" color={gainKgPerDay < 0 ? 'danger' : 'brand'}>
          {formatAdg(gainKgPerDay)}
        </Text>
      )}
    </>
  );
}

/** Any prop of `ListRow`, such as `trailing` or `subtitle`, replaces the default. */
export function AnimalRow({ animal, ...rowProps }: AnimalProps & Partial<ListRowProps>): ReactNode {
  const today = useToday();
  const isCheckbox = rowProps.isChecked !== undefined;
  // On a small phone or with large text, the gain does not fit beside a checkbox.
  const showsGain = useIsTallScreen() || !isCheckbox;
  const description = joinDetails(formatCategory(animal.category, animal.sex), animal.breedName);
  const identity = joinDetails(!canPrintOnEarTag(animal.tag) && animal.tag, animal.name);
  const details = joinDetails(
    formatAge(animal, today),
    formatPaddockName(animal.paddockName) || formatLotName(animal.lotName),
  );

  return (
    <ListRow
      testID="animal-row"
      leading={<EarTag tag={animal.tag} size={isCheckbox ? 'small' : 'medium'} />}
      title={identity || description}
      subtitle={joinDetails(identity && description, details)}
      trailing={<AnimalFigures animal={animal} showsGain={showsGain} />}
      {...rowProps}
    />
  );
}
