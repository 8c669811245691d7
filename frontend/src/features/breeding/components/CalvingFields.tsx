import { SEXES } from '@aboio/domain/herd';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  ChoiceField,
  DecimalField,
  Notice,
  TextField,
  Toolbar,
  ToolbarButton,
} from '@/components/ui';
import { AnimalField } from '@/features/herd/components/pickers/AnimalFields';

import { BLANK_CALF, type BreedingFieldsProps } from '../forms/breedingForm';

const MAX_CALF_COUNT = 3;

function CalfFields({ control, index }: BreedingFieldsProps & { index: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-4">
      <ChoiceField
        control={control}
        name={`calves.${index}.sex`}
        label={t('movements.form.calfSex')}
        options={SEXES.map((value) => ({ value, label: t(`herd.sexes.${value}`) }))}
      />
      <TextField
        control={control}
        name={`calves.${index}.tag`}
        label={t('movements.form.calfTag')}
        hint={t('movements.form.calfTagHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
        isNullable
      />
      <DecimalField
        control={control}
        name={`calves.${index}.weightKg`}
        label={t('movements.form.birthWeight')}
        unit={t('common.units.kg')}
        isOptional
      />
    </View>
  );
}

export function CalvingFields({ control }: BreedingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { fields: calves, append, remove } = useFieldArray({ control, name: 'calves' });
  return (
    <>
      <AnimalField
        control={control}
        name="damId"
        label={t('herd.labels.dam')}
        hint={t('breeding.form.damHint')}
        filter={{ sex: 'F' }}
      />
      {calves.map((calf, index) => (
        <Card
          key={calf.id}
          title={t('breeding.form.calf', { count: calves.length, position: index + 1 })}
          accessory={
            <Toolbar>
              <ToolbarButton
                icon="close"
                label={t('breeding.form.removeCalf', { count: calves.length })}
                onPress={() => remove(index)}
              />
            </Toolbar>
          }
        >
          <CalfFields control={control} index={index} />
        </Card>
      ))}
      {calves.length === 0 && <Notice message={t('breeding.form.noCalf')} />}
      {calves.length < MAX_CALF_COUNT && (
        <Button
          variant="outline"
          icon="add"
          label={t(calves.length === 0 ? 'breeding.form.addCalf' : 'breeding.form.addTwin')}
          onPress={() => append(BLANK_CALF, { shouldFocus: false })}
        />
      )}
    </>
  );
}
