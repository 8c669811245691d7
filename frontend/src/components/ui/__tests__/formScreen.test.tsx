import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { FormScreen, SelectField, TextField } from '..';
import { renderWithProviders } from './renderWithProviders';
import { tap } from './tap';

const Stack = createStackNavigator();

beforeEach(() => jest.useFakeTimers());

function requireLot() {
  return { values: {}, errors: { lotId: { type: 'custom', message: 'required' } } };
}

function AnimalForm({ resolver, onSubmit }) {
  const form = useForm({ resolver, defaultValues: { tag: '', lotId: null } });
  return (
    <FormScreen form={form} title="Novo animal" submitLabel="Salvar" onSubmit={onSubmit}>
      <TextField control={form.control} name="tag" label="Brinco" />
      <SelectField control={form.control} name="lotId" label="Lote" options={[]} />
    </FormScreen>
  );
}

async function openEditedForm(formProps) {
  renderWithProviders(
    <NavigationContainer initialState={{ routes: [{ name: 'Herd' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Herd">{() => null}</Stack.Screen>
        <Stack.Screen name="Form">{() => <AnimalForm {...formProps} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => fireEvent.changeText(screen.getByLabelText('Brinco'), '12'));
}

it.each([
  ['Descartar', 0],
  ['Continuar editando', 1],
])('after going back and choosing %s, shows %d form(s)', async (buttonName, expectedCount) => {
  await openEditedForm();

  await tap('Voltar');
  await tap(buttonName, 1000);

  expect(screen.queryAllByText('Novo animal')).toHaveLength(expectedCount);
});

it('stays open when the user goes back during a save', async () => {
  await openEditedForm({ onSubmit: () => new Promise(() => {}) });
  await tap('Salvar');

  await tap('Voltar', 1000);

  expect(screen.getByText('Novo animal')).toBeOnTheScreen();
});

it('scrolls to an invalid field that has no text input', async () => {
  View.prototype.measureLayout.mockImplementationOnce((_ancestor, onSuccess) => onSuccess(16, 900));
  await openEditedForm({ resolver: requireLot });

  await tap('Salvar');

  expect(ScrollView.prototype.scrollTo.mock.lastCall[0].y).toBe(884);
});

it('announces the error of a field with its label', async () => {
  await openEditedForm({ resolver: requireLot });
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

  await tap('Salvar');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Lote: Preencha este campo.',
    { queue: true },
  );
});

it('says that the input is kept when a save fails unexpectedly', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await openEditedForm({ onSubmit: () => Promise.reject(new Error('write failed')) });

  await tap('Salvar');

  expect(screen.getByText(/O que você preencheu continua aqui/)).toBeOnTheScreen();
});
