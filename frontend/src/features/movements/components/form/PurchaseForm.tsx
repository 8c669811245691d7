import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { Notice } from '@/components/ui';
import { BatchFields } from '@/features/herd/components/form/BatchFields';
import { BATCH_ERROR_FIELDS, BATCH_FORM_DEFAULTS } from '@/features/herd/forms/batchForm';
import { useAppNavigation } from '@/navigation/routes';
import { useToday } from '@/store';

import {
  createMovementDefaults,
  MOVEMENT_ERROR_FIELDS,
  type MovementPrefill,
} from '../../forms/movementFields';
import { convertToPurchaseDraft, purchaseSchema } from '../../forms/purchaseForm';
import { DestinationFields } from './DestinationFields';
import { DraftFormScreen } from './DraftFormScreen';
import { RecordFields } from './RecordFields';

/** A purchase that registers the animals that it brings. */
export function PurchaseForm({ prefill }: { prefill: MovementPrefill }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useForm<z.input<typeof purchaseSchema>, unknown, z.output<typeof purchaseSchema>>({
    resolver: zodResolver(purchaseSchema),
    defaultValues: { ...BATCH_FORM_DEFAULTS, ...createMovementDefaults(prefill, useToday()) },
  });
  const headCount = useWatch({ control: form.control, name: 'headCount' });

  return (
    <DraftFormScreen
      form={form}
      reason="purchase"
      createDraft={convertToPurchaseDraft}
      errorFields={{ ...MOVEMENT_ERROR_FIELDS, ...BATCH_ERROR_FIELDS }}
    >
      <Notice
        message={t('movements.form.newAnimalsNote')}
        action={{
          label: t('movements.form.pickRegistered'),
          onPress: () => navigation.replace('MovementForm', { ...prefill, animalIds: [] }),
        }}
      />
      <BatchFields form={form} />
      <DestinationFields newHeadCount={headCount || 0} />
      <RecordFields />
    </DraftFormScreen>
  );
}
