import { parseDecimal } from '@aboio/domain/numbers';
import { MAX_WEIGHT_KG, weightKgSchema } from '@aboio/domain/weight';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Notice } from '@/components/ui';
import { useWeightConfirmation } from '@/features/weighing/hooks/useWeightConfirmation';
import { formatKg, translateError, translateErrorCode } from '@/i18n';
import { logUnexpectedError } from '@/i18n/errors';

import { formatChuteAnimal, formatChuteGain } from '../../labels';
import type { ChuteAnimal } from '../../repositories/chuteRepository';
import type { ChuteController } from '../../services/ChuteController';
import { Keypad } from './Keypad';

const WEIGHT_PATTERN = /^[1-9]\d{0,3}(,\d?)?$/;

interface WeightKeypadSheetProps {
  visitId: number;
  animal: ChuteAnimal;
  controller: ChuteController;
  onClose: () => void;
}

export function WeightKeypadSheet({
  visitId,
  animal,
  controller,
  onClose,
}: WeightKeypadSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveWithConfirmation = useWeightConfirmation();
  const [text, setText] = useState('');
  const [failureText, setFailureText] = useState<string | null>(null);
  const weightKg = parseDecimal(text) ?? 0;
  const isValid = weightKgSchema.safeParse(weightKg).success;
  const caption = isValid
    ? formatChuteGain(animal, weightKg)
    : translateErrorCode('weight_out_of_range');

  /** A toast would cover the keys, so a failure replaces the caption. */
  async function saveWeight(): Promise<void> {
    try {
      await saveWithConfirmation(async (isChangeConfirmed) => {
        await controller.saveWeighing({
          visitId,
          animal,
          weightKg,
          source: 'manual',
          isChangeConfirmed,
        });
        onClose();
      });
    } catch (error) {
      logUnexpectedError(error);
      setFailureText(t('weighingSessions.keypad.saveFailed', { reason: translateError(error) }));
    }
  }

  return (
    <BottomSheet
      isOpen
      title={formatChuteAnimal(animal)}
      onClose={onClose}
      footer={
        <Button
          size="large"
          icon="checkmark"
          label={t('weighingSessions.chute.save')}
          isDisabled={!isValid}
          onPress={saveWeight}
        />
      }
    >
      {animal.sessionWeightKg !== null && (
        <Notice
          tone="warning"
          message={t('weighingSessions.keypad.repeat', {
            weight: formatKg(animal.sessionWeightKg),
          })}
        />
      )}
      <Keypad
        text={text}
        onChangeText={(updateText) => {
          setFailureText(null);
          setText(updateText);
        }}
        separator=","
        pattern={WEIGHT_PATTERN}
        placeholder="0"
        unit={t('common.units.kg')}
        caption={failureText ?? caption}
        isInvalid={failureText !== null || weightKg > MAX_WEIGHT_KG}
      />
    </BottomSheet>
  );
}
