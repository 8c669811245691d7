import { getOccupancyLevel, type Occupancy, OCCUPANCY_LEVELS } from '@aboio/domain/stocking';
import { countBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { formatCount, joinDetails } from '@/i18n';
import { colors } from '@/theme';

import { OCCUPANCY_TONES } from '../../occupancy';

/** Names each color that is on the map, with its number of paddocks. */
export function MapLegend({ paddocks }: { paddocks: readonly Occupancy[] }): ReactNode {
  const { t } = useTranslation();
  const counts = countBy(paddocks, getOccupancyLevel);
  return (
    <View
      role="group"
      aria-label={t('paddocks.map.legend')}
      className="flex-row flex-wrap gap-x-4 gap-y-1"
    >
      {OCCUPANCY_LEVELS.filter((level) => level in counts).map((level) => (
        <View key={level} className="flex-row items-center gap-1.5">
          <View
            className="h-3 w-3 rounded"
            style={{ backgroundColor: colors[OCCUPANCY_TONES[level]].border }}
          />
          <Text variant="caption" color="secondary">
            {joinDetails(t(`paddocks.levels.${level}`), formatCount(counts[level]))}
          </Text>
        </View>
      ))}
    </View>
  );
}
