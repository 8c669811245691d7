import { addCalendarMonths, countCompletedMonths } from '@aboio/domain/calendar';
import {
  CATEGORIES,
  CATEGORIES_BY_SEX,
  convertCategoryToSex,
  findSexOfCategory,
  suggestCategory,
} from '@aboio/domain/herd';
import { useEffect, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField, DateField, Field, TextBox } from '@/components/ui';
import { useToday } from '@/store';

import type { TraitFormValues } from '../../forms/traitForm';
import { formatCategory, SEX_OPTIONS } from '../../labels';
import { NameSelectField } from '../pickers/NameSelectField';

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

/** Sex, age, category and breed. Goes inside the `FormProvider` of a form with those values. */
export function TraitFields(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { control, setValue } = useFormContext<TraitFormValues>();
  const [sex, category, birthDate, estimatedBirthDate] = useWatch({
    control,
    name: ['sex', 'category', 'birthDate', 'estimatedBirthDate'],
  });
  const ageMonths = birthDate ? countCompletedMonths(birthDate, today) : null;
  const suggestedCategory = sex && ageMonths !== null ? suggestCategory(sex, ageMonths) : category;
  const categories = sex ? CATEGORIES_BY_SEX[sex] : CATEGORIES;

  // A category such as `vaca` gives the sex, and a change of sex converts the category.
  useEffect(() => {
    const categorySex = category && findSexOfCategory(category);
    if (categorySex && !sex) {
      setValue('sex', categorySex, USER_EDIT);
    } else if (categorySex && categorySex !== sex) {
      setValue('category', convertCategoryToSex(category, sex), USER_EDIT);
    }
  }, [category, sex, setValue]);

  function changeAge(text: string): void {
    if (/^\d{0,3}$/.test(text)) {
      const date = text === '' ? null : addCalendarMonths(today, -Number(text));
      setValue('estimatedBirthDate', date);
      setValue('birthDate', date, USER_EDIT);
    }
  }

  return (
    <>
      <ChoiceField
        control={control}
        name="sex"
        label={t('herd.labels.sex')}
        options={SEX_OPTIONS}
      />
      <View className="flex-row gap-3">
        <DateField
          control={control}
          name="birthDate"
          label={t('herd.labels.birthDate')}
          hint={
            birthDate && birthDate === estimatedBirthDate ? t('herd.form.estimated') : undefined
          }
          maximumDate={today}
          isOptional
          className="flex-[3]"
        />
        <Field label={t('herd.form.ageMonths')} className="flex-[2]">
          <TextBox
            aria-label={t('herd.form.ageMonths')}
            keyboardType="number-pad"
            value={ageMonths === null ? '' : String(ageMonths)}
            onChangeText={changeAge}
          />
        </Field>
      </View>
      <ChoiceField
        control={control}
        name="category"
        label={t('herd.labels.category')}
        options={categories.map((value) => ({ value, label: formatCategory(value, sex) }))}
        hint={
          suggestedCategory === category
            ? undefined
            : t('herd.form.suggestion', { category: formatCategory(suggestedCategory, sex) })
        }
      />
      <NameSelectField control={control} name="breedId" tableName="breeds" isOptional />
    </>
  );
}
