import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeaderPill, ScreenHeader, useDiscardGuard } from '@/components/ui';

import { CommandSheet } from '../components/CommandSheet';
import { DialoguePanel } from '../components/DialoguePanel';
import { ListeningStage } from '../components/ListeningStage';
import { useVoiceLoop } from '../hooks/useVoiceLoop';

export function VoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const [loop, snapshot] = useVoiceLoop();
  const [isEditing, setIsEditing] = useState(false);
  const { pending, savedCount } = snapshot.dialogue;
  useDiscardGuard(pending !== null);

  function openEditor(): void {
    loop.pause('editing');
    setIsEditing(true);
  }

  function closeEditor(): void {
    setIsEditing(false);
    loop.resume('editing');
  }

  return (
    <View className="flex-1 bg-brand-header">
      <ScreenHeader
        title={t('voice.title')}
        backButton="close"
        actions={
          savedCount > 0 && (
            <View className="pr-3">
              <HeaderPill label={t('voice.savedCount', { count: savedCount })} />
            </View>
          )
        }
      />
      <ListeningStage loop={loop} snapshot={snapshot} />
      <DialoguePanel loop={loop} snapshot={snapshot} onEdit={openEditor} />
      {isEditing && pending && (
        <CommandSheet
          command={pending.command}
          onSubmit={(command) => loop.editCommand(command)}
          onClose={closeEditor}
        />
      )}
    </View>
  );
}
