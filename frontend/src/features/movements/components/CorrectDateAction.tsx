import type { CalendarDate } from '@aboio/domain/calendar';
import type { Movement } from '@aboio/domain/herd';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderAction, useConfirm, useToast } from '@/components/ui';
import { formatDate } from '@/i18n';
import { usePlatformComponents } from '@/platform/PlatformContext';
import { useActiveFarmId, useToday } from '@/store';

import { useConfirmWarnings } from '../hooks/useConfirmWarnings';
import {
  useCorrectMovementDateMutation,
  useReviewDateCorrectionMutation,
} from '../store/movementsApi';

export function CorrectDateAction({ movement }: { movement: Movement }): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = usePlatformComponents();
  const farmId = useActiveFarmId();
  const today = useToday();
  const confirm = useConfirm();
  const confirmWarnings = useConfirmWarnings();
  const { showToast, showError } = useToast();
  const [reviewDateCorrection] = useReviewDateCorrectionMutation();
  const [correctMovementDate] = useCorrectMovementDateMutation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('movements.dateCorrection.action');

  async function confirmAndSave(date: CalendarDate): Promise<void> {
    const correction = { farmId, movementId: movement.id, date };
    const warnings = await reviewDateCorrection(correction).unwrap();
    const isConfirmed = await confirm({
      title: t('movements.dateCorrection.title', { date: formatDate(date) }),
      message: t('movements.dateCorrection.message', { date: formatDate(movement.date) }),
      confirmLabel: label,
    });
    if (isConfirmed && (await confirmWarnings(warnings))) {
      await correctMovementDate(correction).unwrap();
      showToast({ message: t('movements.dateCorrection.done') });
    }
  }

  function selectDate(date: CalendarDate): void {
    setIsOpen(false);
    if (date !== movement.date) {
      confirmAndSave(date).catch(showError);
    }
  }

  return (
    <>
      <HeaderAction icon="calendar-edit" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DatePicker
          title={label}
          value={movement.date}
          maximumDate={today}
          onSelect={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
