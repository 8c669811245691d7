import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorCode, translateError } from '@/i18n';
import { usePlatformServices } from '@/platform/PlatformContext';

import { IconButton } from '../buttons/IconButton';
import { Notice } from '../content/Notice';
import { StatusPill } from '../content/StatusPill';
import { TextBox, type TextBoxProps } from './TextBox';
import { useDictation } from './useDictation';

/** A `TextBox` with a microphone that appends speech to its text. Typing stops the dictation. */
export function DictationTextBox({
  value = '',
  onChangeText,
  ...inputProps
}: TextBoxProps): ReactNode {
  const { t } = useTranslation();
  const { systemLinks } = usePlatformServices();
  const { isListening, error, startDictation, stopDictation } = useDictation();
  const settingsAction = {
    label: t('common.actions.openSettings'),
    onPress: systemLinks.openSettings,
  };

  function appendSpeech(): void {
    const separator = /\S$/.test(value) ? ' ' : '';
    void startDictation((transcript) => onChangeText?.(`${value}${separator}${transcript}`));
  }

  return (
    <View className="gap-2">
      <TextBox
        value={value}
        placeholder={t('voice.dictation.placeholder')}
        onChangeText={(text) => {
          stopDictation();
          onChangeText?.(text);
        }}
        trailing={
          <View className="self-start">
            <IconButton
              icon={isListening ? 'stop-circle' : 'mic-outline'}
              color={isListening ? 'danger' : 'brand'}
              label={t(isListening ? 'voice.dictation.stop' : 'voice.dictation.start')}
              onPress={isListening ? stopDictation : appendSpeech}
            />
          </View>
        }
        {...inputProps}
      />
      {isListening && <StatusPill tone="success" icon="mic" label={t('voice.status.listening')} />}
      {error !== null && (
        <Notice
          tone="warning"
          icon="mic-off-outline"
          message={translateError(error)}
          action={getErrorCode(error) === 'speech_denied' ? settingsAction : undefined}
        />
      )}
    </View>
  );
}
