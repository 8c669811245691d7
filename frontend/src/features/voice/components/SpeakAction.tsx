import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingAction } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useCanEdit, useSyncStatus } from '@/store';

export function SpeakAction(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isOnline } = useSyncStatus();
  const canRecord = useCanEdit('herd', 'field');

  if (!canRecord) return null;
  return (
    <FloatingAction
      icon={isOnline ? 'mic' : 'mic-off'}
      label={t(isOnline ? 'voice.speak' : 'voice.failureTitles.voice_offline')}
      onPress={() => navigation.navigate('Voice')}
    />
  );
}
