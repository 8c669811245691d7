import { tagSchema } from '@aboio/domain/herd';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet, TextField, useToast } from '@/components/ui';
import { useActiveFarmId } from '@/store';

import { useReplaceProvisionalTagsMutation } from '../../store/animalsApi';

const formSchema = z.object({ firstTag: tagSchema });

interface TaggingSheetProps {
  animalIds: string[];
  onClose: () => void;
  onSaved: () => void;
}

/** Replaces the provisional tags of a selection with a range. */
export function TaggingSheet({ animalIds, onClose, onSaved }: TaggingSheetProps): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const { showToast } = useToast();
  const [replaceProvisionalTags] = useReplaceProvisionalTagsMutation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { firstTag: '' } });

  async function saveTags({ firstTag }: z.output<typeof formSchema>): Promise<void> {
    const count = await replaceProvisionalTags({ farmId, animalIds, firstTag }).unwrap();
    showToast({ message: t('herd.tagging.done', { count }) });
    onSaved();
  }

  return (
    <FormSheet
      form={form}
      title={t('herd.tagging.action')}
      onSubmit={saveTags}
      onClose={onClose}
      errorFields={{ tag_in_use: 'firstTag', tag_without_number: 'firstTag' }}
    >
      <TextField
        control={form.control}
        name="firstTag"
        label={t('herd.batch.firstTag')}
        hint={t('herd.tagging.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
      />
    </FormSheet>
  );
}
