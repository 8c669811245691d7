import { costCentreTable } from '@aboio/domain/finance';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  FormScreen,
  pickChangedFields,
  QueryScreen,
  SelectField,
  TextField,
  useToast,
} from '@/components/ui';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useSeenVersion } from '@/store';

import { RemovalButton } from '../components/RemovalButton';
import { useCostCentreOptions } from '../hooks/useFinanceOptions';
import type { CostCentreNode } from '../repositories/costCentreRepository';
import {
  useCreateCostCentreMutation,
  useLazyIsCostCentreInUseQuery,
  useListCostCentreNodesQuery,
  useRemoveCostCentreMutation,
  useUpdateCostCentreMutation,
} from '../store/costCentresApi';

const formSchema = costCentreTable.fields.pick({ name: true, parentId: true });

function CostCentreForm({ centre }: { centre?: CostCentreNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { newId } = useRouteParams('CostCentreForm');
  const farmId = useActiveFarmId();
  const { showToast } = useToast();
  const [createCentre] = useCreateCostCentreMutation();
  const seenVersion = useSeenVersion();
  const [updateCentre] = useUpdateCostCentreMutation();
  const [removeCentre] = useRemoveCostCentreMutation();
  const [checkIsInUse] = useLazyIsCostCentreInUseQuery();
  const [initialValues] = useState({
    name: centre?.name ?? '',
    parentId: centre?.parentId ?? null,
  });
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: initialValues });
  const parentOptions = useCostCentreOptions(initialValues.parentId).filter(
    ({ value }) => !centre?.subtreeIds.includes(value),
  );

  async function saveCentre(values: z.output<typeof formSchema>): Promise<void> {
    if (centre) {
      const fields = pickChangedFields(values, initialValues);
      await updateCentre({ farmId, seenVersion, costCentreId: centre.id, fields }).unwrap();
    } else {
      await createCentre({ farmId, newId, ...values }).unwrap();
    }
    navigation.goBack();
    showToast({ message: t('finance.costCentres.saved') });
  }

  return (
    <FormScreen
      form={form}
      title={t(centre ? 'finance.costCentres.edit' : 'finance.costCentres.new')}
      submitLabel={t('common.actions.save')}
      onSubmit={saveCentre}
      errorFields={{ cost_centre_cycle: 'parentId' }}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('finance.labels.name')}
        placeholder={t('finance.costCentres.namePlaceholder')}
      />
      <SelectField
        control={form.control}
        name="parentId"
        label={t('finance.labels.parentCentre')}
        noneLabel={t('finance.costCentres.root')}
        options={parentOptions}
        isOptional
      />
      {centre && (
        <RemovalButton
          name={centre.name}
          isArchived={centre.isArchived}
          checkIsInUse={() => checkIsInUse({ farmId, costCentreId: centre.id }).unwrap()}
          onRemove={() => removeCentre({ farmId, costCentreId: centre.id }).unwrap()}
          onUnarchive={() =>
            updateCentre({
              farmId,
              costCentreId: centre.id,
              fields: { isArchived: false },
            }).unwrap()
          }
        />
      )}
    </FormScreen>
  );
}

export function CostCentreFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { costCentreId } = useRouteParams('CostCentreForm');
  const query = useListCostCentreNodesQuery({ farmId: useActiveFarmId() });
  return (
    <QueryScreen title={t('finance.labels.costCentre')} query={query}>
      {(centres) => <CostCentreForm centre={centres.find(({ id }) => id === costCentreId)} />}
    </QueryScreen>
  );
}
