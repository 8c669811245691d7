import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Icon,
  MAX_COMPACT_FONT_SCALE,
  type PressHandler,
  Text,
  Touchable,
  useGuardedPress,
} from '@/components/ui';
import { formatAnimalLabel } from '@/features/herd/labels';
import { useToday } from '@/store';

import { formatCheckResult, formatKeyDate } from '../labels';
import type { CheckCandidate } from '../services/pregnancyChecks';
import { FemaleRow } from './FemaleRow';

interface ResultButtonProps {
  isPregnant: boolean;
  isSelected: boolean;
  onPress: PressHandler;
}

function ResultButton({ isPregnant, isSelected, onPress }: ResultButtonProps): ReactNode {
  const { handlePress } = useGuardedPress(onPress);
  const selectedClassName = isPregnant
    ? 'border-brand-primary bg-brand-primary'
    : 'border-warning-text bg-warning-text';
  const color = isSelected ? 'inverse' : 'secondary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      className={clsx(
        'min-h-14 flex-1 flex-row items-center justify-center gap-1 rounded-control border',
        isSelected ? selectedClassName : 'border-surface-outline bg-surface-card',
      )}
    >
      {isSelected && <Icon name="checkmark" size={18} color={color} />}
      <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {formatCheckResult(isPregnant)}
      </Text>
    </Touchable>
  );
}

interface CheckRowProps {
  female: CheckCandidate;
  /** Receives null when the selected result is tapped again. */
  onChange: (isPregnant: boolean | null) => unknown;
  onPressDays: () => void;
}

export function CheckRow({ female, onChange, onPressDays }: CheckRowProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <View className="pb-3">
      <FemaleRow female={female} subtitle={formatKeyDate(female, today)} />
      <View role="radiogroup" aria-label={formatAnimalLabel(female)} className="flex-row gap-2">
        {[true, false].map((isPregnant) => (
          <ResultButton
            key={`${female.id}:${isPregnant}`}
            isPregnant={isPregnant}
            isSelected={female.isPregnant === isPregnant}
            onPress={() => onChange(female.isPregnant === isPregnant ? null : isPregnant)}
          />
        ))}
        <Touchable
          aria-label={female.pregnancyDays === null ? t('breeding.check.daysQuestion') : undefined}
          onPress={onPressDays}
          className="min-h-14 w-14 items-center justify-center rounded-control bg-brand-subtle"
        >
          {female.pregnancyDays === null ? (
            <Icon name="time-outline" size={20} color="brand" />
          ) : (
            <Text variant="bodyStrong" color="brand">
              {female.pregnancyDays}
            </Text>
          )}
          <Text variant="caption" color="brand">
            {t('health.days')}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}
