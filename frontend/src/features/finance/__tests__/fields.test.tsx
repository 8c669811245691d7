import { renderHook, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { renderWithProviders } from '@/components/ui/__tests__/renderWithProviders';
import { tap } from '@/components/ui/__tests__/tap';

import { CreatableSelectField } from '../components/fields/CreatableSelectField';
import { SuggestionField } from '../components/fields/SuggestionField';

// The real `createId` needs the `crypto` polyfill of the app's entry point.
jest.mock('@aboio/domain/ids', () => ({ createId: () => 'new-id' }));

beforeEach(() => {
  jest.useFakeTimers();
});

function createForm(defaultValues) {
  return renderHook(() => useForm({ defaultValues })).result.current;
}

function AccountSelect({ control, isSaved }) {
  const [options, setOptions] = useState([{ value: 'cash', label: 'Caixa' }]);
  return (
    <CreatableSelectField
      control={control}
      name="accountId"
      label="Conta"
      options={options}
      createLabel="Nova conta"
      onCreate={(newId) => isSaved && setOptions([...options, { value: newId, label: 'Banco' }])}
    />
  );
}

it.each([
  ['selects the created row', true, 'Conta: Banco'],
  ['keeps its value when the creation is abandoned', false, 'Conta: Caixa'],
])('%s', async (_title, isSaved, expectedName) => {
  const { control } = createForm({ accountId: 'cash' });
  renderWithProviders(<AccountSelect control={control} isSaved={isSaved} />);

  await tap('Conta: Caixa');
  await tap('Nova conta', 1000);

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it('suggests the names that contain the typed text, ignoring accents', () => {
  const { control } = createForm({ name: 'pecuaria' });

  renderWithProviders(
    <SuggestionField
      control={control}
      name="name"
      label="Fornecedor"
      suggestions={['Agropecuária', 'Cooperativa']}
    />,
  );

  expect(screen.getByRole('button')).toHaveTextContent('Agropecuária');
});
