import { type VoiceCommand, voiceCommandSchema } from '@aboio/domain/voice';
import { zodResolver } from '@hookform/resolvers/zod';
import { isNil, omitBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet, Button, createSubmitHandler, useGuardedClose } from '@/components/ui';

import { CommandFields, type CommandValues } from './CommandFields';

const formSchema = z
  .record(z.string(), z.unknown())
  .transform((values): unknown => omitBy(values, isNil))
  .pipe(voiceCommandSchema);

interface CommandSheetProps {
  command: VoiceCommand;
  onSubmit: (command: VoiceCommand) => Promise<void>;
  onClose: () => void;
}

/** Edits the pending command by touch. The result still awaits confirmation. */
export function CommandSheet({ command, onSubmit, onClose }: CommandSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<CommandValues, unknown, VoiceCommand>({
    defaultValues: command,
    resolver: zodResolver(formSchema),
  });
  const hasEdits = Object.keys(form.formState.dirtyFields).length > 0;
  const requestClose = useGuardedClose(hasEdits, onClose);
  const submitForm = createSubmitHandler(form, async (editedCommand) => {
    await onSubmit(editedCommand);
    onClose();
  });

  return (
    <BottomSheet
      isOpen
      title={t('voice.edit.title')}
      onClose={requestClose}
      footer={<Button label={t('voice.edit.apply')} onPress={submitForm} />}
    >
      <CommandFields control={form.control} command={command} />
    </BottomSheet>
  );
}
