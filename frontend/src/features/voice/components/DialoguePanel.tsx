import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, ListRow, Notice } from '@/components/ui';

import type { SavedRecord } from '../services/dialogue';
import type { VoiceLoop, VoiceSnapshot } from '../services/VoiceLoop';
import { CommandExamples } from './CommandExamples';
import { PendingCommand } from './PendingCommand';

interface SavedRecordRowProps {
  record: SavedRecord;
  isDisabled: boolean;
  onUndo: () => Promise<void>;
}

function SavedRecordRow({ record, isDisabled, onUndo }: SavedRecordRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="checkmark"
      title={t(`voice.saved.${record.command.action}`)}
      subtitle={upperFirst(record.values)}
      trailing={
        record.undo && (
          <Button
            variant="ghost"
            icon="arrow-undo-outline"
            label={t('common.actions.undo')}
            isDisabled={isDisabled}
            onPress={onUndo}
            className="-mx-3"
          />
        )
      }
    />
  );
}

interface DialoguePanelProps {
  loop: VoiceLoop;
  snapshot: VoiceSnapshot;
  onEdit: () => void;
}

/** The white panel: the pending command, else the last saved record, else examples. */
export function DialoguePanel({ loop, snapshot, onEdit }: DialoguePanelProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { pending, feedback, lastSaved } = snapshot.dialogue;
  const isProcessing = snapshot.phase === 'processing';
  const isEmpty = !pending && !lastSaved;

  if (isEmpty && snapshot.errorCode !== null) return null;
  return (
    <View
      className="max-h-[64%] rounded-t-sheet bg-surface-card pt-4"
      style={{ paddingBottom: insets.bottom + 16 }}
    >
      <ScrollView className="grow-0" contentContainerClassName="gap-3 px-5">
        {snapshot.isMuted && snapshot.errorCode === null && (
          <Notice tone="neutral" icon="volume-mute-outline" message={t('voice.muted')} />
        )}
        {feedback && feedback.tone !== 'success' && (
          <Notice tone={feedback.tone} message={feedback.text} />
        )}
        {pending && (
          <PendingCommand
            review={pending}
            isDisabled={isProcessing}
            onEdit={onEdit}
            onSelectChoice={(choiceIndex) => void loop.selectChoice(choiceIndex)}
          />
        )}
        {!pending && lastSaved && (
          <SavedRecordRow
            record={lastSaved}
            isDisabled={isProcessing}
            onUndo={() => loop.undoLastSave()}
          />
        )}
        {isEmpty && <CommandExamples />}
      </ScrollView>
      {pending && (
        <View className="flex-row gap-3 px-5 pt-4">
          <Button
            variant="outline"
            size="large"
            label={t('common.actions.cancel')}
            isDisabled={isProcessing}
            onPress={() => loop.cancel()}
            className="grow"
          />
          <Button
            size="large"
            icon="checkmark"
            label={t('common.actions.confirm')}
            isDisabled={isProcessing || !pending.plan}
            onPress={() => loop.confirm()}
            className="grow"
          />
        </View>
      )}
    </View>
  );
}
