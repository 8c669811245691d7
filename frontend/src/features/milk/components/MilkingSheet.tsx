import type { CalendarDate } from '@aboio/domain/calendar';
import { type MilkingShift, milkingTable } from '@aboio/domain/milk';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  createSubmitHandler,
  FormErrorNotice,
  Notice,
  useGuardedClose,
} from '@/components/ui';
import { formatAnimalLabel } from '@/features/herd/labels';
import { formatDate, joinDetails } from '@/i18n';
import { useActiveFarmId, useSeenVersion } from '@/store';

import type { ShiftVolumes } from '../services/getMilkDay';
import type { MilkingCow } from '../services/listMilkingCows';
import { useRecordMilkingMutation } from '../store/milkApi';
import { VolumeField, type VolumeValues } from './VolumeField';

const formSchema = milkingTable.fields.pick({ volumeLitres: true });

interface MilkingSheetProps extends Pick<ShiftVolumes, 'litresByCowId'> {
  cow: MilkingCow;
  nextCow: MilkingCow | undefined;
  date: CalendarDate;
  shift: MilkingShift;
  /** Null closes the sheet. */
  onSelectCow: (animalId: string | null) => void;
}

/** Stays mounted from one cow to the next, so the keyboard stays open. */
export function MilkingSheet({
  cow,
  nextCow,
  date,
  shift,
  litresByCowId,
  onSelectCow,
}: MilkingSheetProps): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const seenVersion = useSeenVersion();
  const [recordMilking] = useRecordMilkingMutation();
  const form = useForm<VolumeValues>({
    resolver: zodResolver(formSchema),
    defaultValues: { volumeLitres: litresByCowId[cow.id] ?? null },
  });
  const { isDirty } = useFormState({ control: form.control });
  const requestClose = useGuardedClose(isDirty, () => onSelectCow(null));

  async function saveAndAdvance({ volumeLitres }: VolumeValues): Promise<void> {
    if (volumeLitres !== form.formState.defaultValues?.volumeLitres) {
      await recordMilking({
        farmId,
        seenVersion,
        animalId: cow.id,
        date,
        shift,
        volumeLitres,
      }).unwrap();
    }
    form.reset({ volumeLitres: (nextCow && litresByCowId[nextCow.id]) ?? null });
    onSelectCow(nextCow?.id ?? null);
  }

  return (
    <BottomSheet
      isOpen
      title={formatAnimalLabel(cow)}
      subtitle={joinDetails(t(`milk.shifts.${shift}`), formatDate(date))}
      onClose={requestClose}
      footer={
        <>
          <FormErrorNotice control={form.control} />
          <Button
            icon={nextCow ? 'arrow-forward' : 'checkmark'}
            label={t(nextCow ? 'milk.entry.saveAndNext' : 'common.actions.save')}
            onPress={createSubmitHandler(form, saveAndAdvance)}
          />
        </>
      }
    >
      {cow.milkEndDate !== null && (
        <Notice
          tone="warning"
          icon="hourglass-outline"
          message={t('health.withdrawal.milkUntil', { date: formatDate(cow.milkEndDate) })}
        />
      )}
      <VolumeField control={form.control} hint={t('milk.entry.hint')} />
    </BottomSheet>
  );
}
