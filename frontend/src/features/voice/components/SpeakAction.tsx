import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingAction, Icon, MAX_COMPACT_FONT_SCALE, Text, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useCanRecordFieldWork, useSyncStatus } from '@/store';
import { shadows } from '@/theme';

/** Offline is the usual state in a pasture, so this is smaller and quieter than a `FloatingAction`. */
function OfflinePill({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      onPress={onPress}
      className="absolute right-4 min-h-touch max-w-44 flex-row items-center gap-2 rounded-full border border-surface-outline bg-surface-card px-3 py-1"
      style={{ bottom: insets.bottom + 16, boxShadow: shadows.floating }}
    >
      <Icon name="mic-off" size={20} color="secondary" />
      <Text
        variant="caption"
        color="secondary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="shrink"
      >
        {t('voice.failureTitles.voice_offline')}
      </Text>
    </Touchable>
  );
}

export function SpeakAction(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isOnline } = useSyncStatus();
  const canRecord = useCanRecordFieldWork();

  function openAssistant(): void {
    navigation.navigate('Voice');
  }

  if (!canRecord) return null;
  if (!isOnline) return <OfflinePill onPress={openAssistant} />;
  return <FloatingAction icon="mic" label={t('voice.speak')} onPress={openAssistant} />;
}
