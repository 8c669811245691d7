import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import { translateErrorCode } from '@/i18n';
import { usePlatformServices } from '@/platform/PlatformContext';

import type { VoiceLoop, VoiceSnapshot } from '../services/VoiceLoop';
import { MicrophoneButton } from './MicrophoneButton';

function Failure({
  errorCode,
  onRetry,
}: {
  errorCode: string;
  onRetry: () => Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  const { systemLinks } = usePlatformServices();
  const isDenied = errorCode === 'speech_denied';
  return (
    <>
      <Text role="alert" variant="metric" color="inverse" className="text-center">
        {t(`voice.failureTitles.${errorCode}`, { defaultValue: t('voice.failureTitles.other') })}
      </Text>
      <Text variant="helper" color="inverseMuted" className="mb-1 text-center">
        {translateErrorCode(errorCode)}
      </Text>
      {isDenied && (
        <Button
          variant="outline"
          icon="settings-outline"
          label={t('common.actions.openSettings')}
          onPress={systemLinks.openSettings}
        />
      )}
      <Button
        variant={isDenied ? 'header' : 'outline'}
        icon="refresh"
        label={t('common.actions.retry')}
        onPress={onRetry}
      />
    </>
  );
}

/** The green area: the microphone, and either what it hears or why it is off. */
export function ListeningStage({
  loop,
  snapshot,
}: {
  loop: VoiceLoop;
  snapshot: VoiceSnapshot;
}): ReactNode {
  const { t } = useTranslation();
  const isTallScreen = useIsTallScreen();
  const { phase, transcript, dialogue, errorCode } = snapshot;
  const hasQuestion = Boolean(dialogue.pending?.plan) || dialogue.isUndoPending;
  const status = phase === 'listening' && hasQuestion ? 'awaitingConfirmation' : phase;
  const microphone = (
    <MicrophoneButton
      phase={phase}
      diameter={isTallScreen ? 164 : 96}
      onPress={() => (phase === 'paused' ? void loop.start() : loop.pause('user'))}
    />
  );

  // The pending command takes most of a small screen.
  if (!isTallScreen && dialogue.pending && errorCode === null) {
    return (
      <View className="flex-1 flex-row items-center gap-3 px-4">
        {microphone}
        <View className="flex-1 gap-1">
          <Text variant="caption" color="inverseMuted">
            {t(`voice.status.${status}`)}
          </Text>
          {transcript !== '' && (
            <Text variant="label" color="inverse" numberOfLines={2}>
              {t('voice.quotation', { text: transcript })}
            </Text>
          )}
        </View>
      </View>
    );
  }

  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName={clsx(
        'grow items-center gap-2 px-6 pb-4',
        isTallScreen && 'pt-4',
        errorCode !== null && 'justify-center',
      )}
    >
      {(errorCode === null || !dialogue.pending) && microphone}
      {errorCode === null ? (
        <>
          <Text variant="helper" color="inverseMuted" className="mt-2 text-center">
            {t(`voice.status.${status}`)}
          </Text>
          {transcript !== '' && (
            <Text
              variant={isTallScreen ? 'title' : 'heading'}
              weight="semibold"
              color="inverse"
              numberOfLines={3}
              className="text-center"
            >
              {t('voice.quotation', { text: transcript })}
            </Text>
          )}
        </>
      ) : (
        <Failure errorCode={errorCode} onRetry={() => loop.start()} />
      )}
    </ScrollView>
  );
}
