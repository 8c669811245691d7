import type { CalendarDate } from '@aboio/domain/calendar';
import { tankTotalTable } from '@aboio/domain/milk';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet, ListRow, RowGroup } from '@/components/ui';
import { formatDate } from '@/i18n';
import { useActiveFarmId, useCanRecordFieldWork, useSeenVersion } from '@/store';

import { useRecordTankTotalMutation } from '../store/milkApi';
import { VolumeBox } from './VolumeBox';
import { VolumeField, type VolumeValues } from './VolumeField';

const formSchema = tankTotalTable.fields.pick({ volumeLitres: true });

interface TankProps extends VolumeValues {
  date: CalendarDate;
}

function TankSheet({
  date,
  volumeLitres,
  onClose,
}: TankProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const seenVersion = useSeenVersion();
  const [recordTankTotal] = useRecordTankTotalMutation();
  const form = useForm<VolumeValues>({
    resolver: zodResolver(formSchema),
    defaultValues: { volumeLitres },
  });
  return (
    <FormSheet
      form={form}
      title={t('milk.tank.title', { date: formatDate(date) })}
      onSubmit={(values) => recordTankTotal({ farmId, seenVersion, date, ...values }).unwrap()}
      onClose={onClose}
    >
      <VolumeField control={form.control} hint={t('milk.tank.hint')} />
    </FormSheet>
  );
}

export function TankRow({ date, volumeLitres }: TankProps): ReactNode {
  const { t } = useTranslation();
  const canRecord = useCanRecordFieldWork();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="storage-tank-outline"
          title={t('milk.labels.tankTotal')}
          subtitle={formatDate(date)}
          trailing={<VolumeBox volumeLitres={volumeLitres} />}
          onPress={canRecord ? () => setIsOpen(true) : undefined}
        />
      </RowGroup>
      {isOpen && (
        <TankSheet date={date} volumeLitres={volumeLitres} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
