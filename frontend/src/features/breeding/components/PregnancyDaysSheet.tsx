import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button } from '@/components/ui';
import { formatAnimalLabel } from '@/features/herd/labels';

import type { CheckCandidate } from '../services/pregnancyChecks';

const DAY_COUNT_ROWS = [
  [30, 45, 60],
  [90, 120, 150],
  [180, 210, 240],
];

interface PregnancyDaysSheetProps {
  female: CheckCandidate;
  /** Receives null when the pregnancy counts from the last service. */
  onSelect: (dayCount: number | null) => Promise<void>;
  onClose: () => void;
}

export function PregnancyDaysSheet({
  female,
  onSelect,
  onClose,
}: PregnancyDaysSheetProps): ReactNode {
  const { t } = useTranslation();

  async function selectAndClose(dayCount: number | null): Promise<void> {
    await onSelect(dayCount);
    onClose();
  }

  return (
    <BottomSheet
      isOpen
      title={t('breeding.check.daysQuestion')}
      subtitle={formatAnimalLabel(female)}
      onClose={onClose}
    >
      <View className="gap-2">
        {DAY_COUNT_ROWS.map((dayCounts, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-2">
            {dayCounts.map((dayCount) => (
              <Button
                key={dayCount}
                size="large"
                variant={dayCount === female.pregnancyDays ? 'primary' : 'outline'}
                label={String(dayCount)}
                onPress={() => selectAndClose(dayCount)}
                className="flex-1"
              />
            ))}
          </View>
        ))}
        <Button
          variant="ghost"
          label={t('breeding.check.fromService')}
          onPress={() => selectAndClose(null)}
        />
      </View>
    </BottomSheet>
  );
}
