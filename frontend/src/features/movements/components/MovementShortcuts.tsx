import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionLabel, ShortcutTile } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useCanRecordFieldWork } from '@/store';

import { REASON_STYLES } from '../labels';

const FIELD_REASONS = ['transfer', 'birth', 'death'] as const;

export function MovementShortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reasons = useCanRecordFieldWork() ? FIELD_REASONS : [];
  return (
    <>
      <SectionLabel title={t('movements.history.title')} />
      <View className="flex-row gap-2">
        {reasons.map((reason) => (
          <ShortcutTile
            key={reason}
            icon={REASON_STYLES[reason].icon}
            label={t(`movements.shortcuts.${reason}`)}
            onPress={() => navigation.navigate('MovementForm', { reason })}
          />
        ))}
        <ShortcutTile
          icon="time-outline"
          label={t('movements.shortcuts.history')}
          onPress={() => navigation.navigate('MovementHistory')}
        />
      </View>
    </>
  );
}
