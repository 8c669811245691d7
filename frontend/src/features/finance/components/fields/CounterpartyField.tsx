import type { EntryKind } from '@aboio/domain/finance';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { FormFieldProps } from '@/components/ui';
import { useActiveFarmId } from '@/store';

import { useListCounterpartiesQuery } from '../../store/entriesApi';
import { SuggestionField } from './SuggestionField';

/** Suggests the suppliers or customers of earlier entries, so that each keeps one spelling. */
export function CounterpartyField<Values extends FieldValues, Output>({
  kind,
  isTrade,
  ...fieldProps
}: FormFieldProps<Values, Output> & { kind: EntryKind; isTrade: boolean }): ReactNode {
  const { currentData: names = [] } = useListCounterpartiesQuery({
    farmId: useActiveFarmId(),
    kind,
    isTrade,
  });
  return <SuggestionField suggestions={names} isOptional {...fieldProps} />;
}
