import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type FormFieldProps, SelectField } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';

import { useAccountOptions } from '../../hooks/useFinanceOptions';

export function AccountField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { field } = useController({ control: props.control, name: props.name });
  const options = useAccountOptions(field.value);
  const createAction = {
    label: t('finance.accounts.new'),
    onPress: () => navigation.navigate('FinancialAccountForm', {}),
  };
  return <SelectField options={options} createAction={createAction} {...props} />;
}
