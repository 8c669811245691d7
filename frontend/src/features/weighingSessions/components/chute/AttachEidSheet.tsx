import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, useConfirm, useToast } from '@/components/ui';
import { useEidScan } from '@/features/devices/hooks/useEidScan';
import { AnimalPickerSheet } from '@/features/herd/components/pickers/AnimalPickerSheets';
import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';
import { useAttachEidMutation } from '@/features/herd/store/animalsApi';
import { formatEid } from '@/i18n';
import { useActiveFarmId } from '@/store';

/** Also takes the reads from the picker, which would choose the next animal in the chute. */
function SearchHint(): ReactNode {
  const { t } = useTranslation();
  useEidScan(noop);
  return (
    <Text variant="helper" color="secondary" className="text-center">
      {t('weighingSessions.attach.hint')}
    </Text>
  );
}

interface AttachEidSheetProps {
  eid: string;
  onAttach: () => Promise<void>;
  onClose: () => void;
}

export function AttachEidSheet({ eid, onAttach, onClose }: AttachEidSheetProps): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const confirm = useConfirm();
  const { showError } = useToast();
  const [attachEid] = useAttachEidMutation();

  async function attachToAnimal(animal: AnimalSummary): Promise<void> {
    const isAllowed =
      animal.eid === null ||
      (await confirm({
        title: t('weighingSessions.attach.replaceTitle', { tag: animal.tag }),
        message: t('weighingSessions.attach.replaceMessage', { eid: formatEid(animal.eid) }),
        confirmLabel: t('weighingSessions.attach.replace'),
      }));
    if (isAllowed) {
      await attachEid({ farmId, animalId: animal.id, eid }).unwrap();
      await onAttach();
    }
  }

  return (
    <AnimalPickerSheet
      isOpen
      title={t('weighingSessions.attach.title')}
      subtitle={formatEid(eid)}
      footer={<SearchHint />}
      onSelect={(animal) => attachToAnimal(animal).catch(showError)}
      onClose={onClose}
    />
  );
}
