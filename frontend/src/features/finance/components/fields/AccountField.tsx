import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormFieldProps } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';

import { useAccountOptions } from '../../hooks/useFinanceOptions';
import { CreatableSelectField } from './CreatableSelectField';

export function AccountField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { field } = useController({ control: props.control, name: props.name });
  const options = useAccountOptions(field.value);
  return (
    <CreatableSelectField
      options={options}
      createLabel={t('finance.accounts.new')}
      onCreate={(newId) => navigation.navigate('FinancialAccountForm', { newId })}
      {...props}
    />
  );
}
