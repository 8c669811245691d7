import { LINK_TYPES } from '@aboio/domain/finance';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui';
import { AnimalField } from '@/features/herd/components/pickers/AnimalFields';
import { NameSelectField } from '@/features/herd/components/pickers/NameSelectField';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import type { ClassificationValues } from '../../forms/classificationValues';
import { useCostCentreOptions } from '../../hooks/useFinanceOptions';
import { useListActivitiesQuery } from '../../store/entriesApi';
import { CreatableSelectField } from './CreatableSelectField';
import { SuggestionField } from './SuggestionField';

/** A bill may arrive after its animal was sold or died. */
const ANY_ANIMAL = { status: 'any' } as const;

interface ClassifiedValues {
  classification: ClassificationValues;
}

function ActivityField(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<ClassifiedValues>();
  const { currentData: usedActivities = [] } = useListActivitiesQuery({
    farmId: useActiveFarmId(),
  });
  const suggestions = uniq([
    ...usedActivities,
    ...t('finance.suggestedActivities', { returnObjects: true }),
  ]);

  return (
    <SuggestionField
      control={control}
      name="classification.activity"
      label={t('finance.linkTypes.activity')}
      suggestions={suggestions}
    />
  );
}

/** Edits the `classification` value of the form in the enclosing `FormProvider`. */
export function ClassificationFields({ isLinkable = true }: { isLinkable?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<ClassifiedValues>();
  const navigation = useAppNavigation();
  const { costCentreId, linkType } = useWatch({ control, name: 'classification' });
  const costCentreOptions = useCostCentreOptions(costCentreId);

  return (
    <>
      <CreatableSelectField
        control={control}
        name="classification.costCentreId"
        label={t('finance.labels.costCentre')}
        options={costCentreOptions}
        createLabel={t('finance.costCentres.new')}
        onCreate={(newId) => navigation.navigate('CostCentreForm', { newId })}
        isOptional
      />
      {isLinkable && (
        <ChoiceField
          control={control}
          name="classification.linkType"
          label={t('finance.labels.link')}
          options={LINK_TYPES.map((value) => ({ value, label: t(`finance.linkTypes.${value}`) }))}
        />
      )}
      {linkType === 'lot' && (
        <NameSelectField control={control} name="classification.lot" tableName="lots" />
      )}
      {linkType === 'animal' && (
        <AnimalField
          control={control}
          name="classification.animal"
          filter={ANY_ANIMAL}
          label={t('finance.linkTypes.animal')}
        />
      )}
      {linkType === 'activity' && <ActivityField />}
    </>
  );
}
