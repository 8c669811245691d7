import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionLabel, ShortcutTile } from '@/components/ui';
import { useHasDairyLotQuery } from '@/features/lots/store/lotsApi';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { DueDoseRows } from './DueDoseRows';

const MAX_DUE_ROW_COUNT = 3;

/** The section of Campo that opens health, breeding and milk. */
export function HusbandrySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currentData: hasDairyLot } = useHasDairyLotQuery({ farmId: useActiveFarmId() });
  return (
    <>
      <SectionLabel title={t('health.husbandry')} />
      <View className="flex-row gap-2">
        <ShortcutTile
          icon="needle"
          label={t('health.title')}
          onPress={() => navigation.navigate('Health')}
        />
        <ShortcutTile
          icon="heart-outline"
          label={t('breeding.title')}
          onPress={() => navigation.navigate('Breeding')}
        />
        {hasDairyLot && (
          <ShortcutTile
            icon="pail-outline"
            label={t('milk.title')}
            onPress={() => navigation.navigate('Milk', {})}
          />
        )}
      </View>
      <DueDoseRows maxRowCount={MAX_DUE_ROW_COUNT} />
    </>
  );
}
