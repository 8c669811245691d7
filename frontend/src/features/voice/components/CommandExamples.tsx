import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, SectionLabel, Text } from '@/components/ui';

import { ACTION_ICONS } from '../labels';

const ACTIONS = ['weigh', 'register', 'reading', 'move'] as const;

export function CommandExamples(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel title={t('voice.examplesTitle')} />
      {ACTIONS.map((action) => (
        <View key={action} className="flex-row items-center gap-3">
          <IconTile icon={ACTION_ICONS[action]} size={40} />
          <View className="flex-1">
            <Text variant="caption" color="secondary">
              {t(`voice.actions.${action}`)}
            </Text>
            <Text variant="label">
              {t('voice.quotation', { text: t(`voice.examples.${action}`) })}
            </Text>
          </View>
        </View>
      ))}
    </>
  );
}
