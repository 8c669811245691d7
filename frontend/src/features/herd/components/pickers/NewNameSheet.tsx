import { lotTable } from '@aboio/domain/herd';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { ChoiceField, FormSheet, TextField } from '@/components/ui';
import { useActiveFarmId } from '@/store';

import { LOT_PURPOSE_OPTIONS } from '../../labels';
import type { NamedTableName } from '../../repositories/nameRepository';
import { useFindOrCreateNamedRowMutation } from '../../store/namesApi';

const formSchema = lotTable.fields.pick({ name: true, purpose: true });

interface NewNameSheetProps {
  tableName: NamedTableName;
  onCreate: (rowId: string, name: string) => void;
  onClose: () => void;
}

/** Creates a lot, paddock or breed without leaving the form that needs it. */
export function NewNameSheet({ tableName, onCreate, onClose }: NewNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const [findOrCreateRow] = useFindOrCreateNamedRowMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', purpose: 'outro' as const },
  });

  async function saveRow(values: z.output<typeof formSchema>): Promise<void> {
    const rowId = await findOrCreateRow({ farmId, tableName, ...values }).unwrap();
    onCreate(rowId, values.name);
  }

  return (
    <FormSheet
      form={form}
      title={t(`herd.named.${tableName}.create`)}
      onSubmit={saveRow}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('herd.labels.name')} autoFocus />
      {tableName === 'lots' && (
        <ChoiceField
          control={form.control}
          name="purpose"
          label={t('herd.labels.purpose')}
          options={LOT_PURPOSE_OPTIONS}
        />
      )}
    </FormSheet>
  );
}
