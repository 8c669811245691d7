import { RuleError } from '@aboio/domain/errors';
import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { createSubmitHandler, DecimalField, MoneyField } from '..';
import { renderWithProviders } from './renderWithProviders';

function renderField(NumberField) {
  const form = renderHook(() => useForm({ defaultValues: { amount: null } })).result.current;
  renderWithProviders(<NumberField control={form.control} name="amount" label="Valor" />);
  return form;
}

async function typeText(text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Valor'), text));
}

it.each([
  ['412,5', 412.5],
  ['1.020', 1020],
  ['4,1,2', NaN],
  [' ', null],
])('reads the decimal "%s" as %s', async (text, expectedValue) => {
  const form = renderField(DecimalField);

  await typeText(text);

  expect(form.getValues('amount')).toBe(expectedValue);
});

it.each([
  ['1.250,00', 125000],
  ['19,99', 1999],
  ['12.345.678,90', 1234567890],
  ['1,005', NaN],
])('reads the amount "%s" as %s cents', async (text, expectedCents) => {
  const form = renderField(MoneyField);

  await typeText(text);

  expect(form.getValues('amount')).toBe(expectedCents);
});

it('keeps text that is no number when the field loses focus', async () => {
  renderField(DecimalField);
  await typeText('4,1,2');

  await act(async () => fireEvent(screen.getByLabelText('Valor'), 'blur'));

  expect(screen.getByLabelText('Valor')).toHaveDisplayValue('4,1,2');
});

it('shows a value that the form sets after typing', async () => {
  const form = renderField(MoneyField);
  await typeText('7');

  await act(async () => form.setValue('amount', 125000));

  expect(screen.getByLabelText('Valor')).toHaveDisplayValue('1.250,00');
});

it('shows a refused save beside the field that its code maps to', async () => {
  const form = renderField(DecimalField);

  await act(
    createSubmitHandler(form, () => Promise.reject(new RuleError('row_exists')), {
      row_exists: 'amount',
    }),
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Este registro já foi salvo.');
});
