import { RuleError } from '@aboio/domain/errors';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { BottomSheet, Button, FloatingAction, OptionSheet, useConfirm, useToast } from '..';
import { renderWithProviders } from './renderWithProviders';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

async function tap(name, elapsedMs = 0) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

function SheetWithConfirmation({ onAnswer }) {
  const confirm = useConfirm();
  const [isOpen, setIsOpen] = useState(true);
  return (
    <BottomSheet isOpen={isOpen} title="Pesagem" onClose={() => setIsOpen(false)}>
      <Button
        label="Excluir"
        onPress={() => confirm({ title: 'Tem certeza?', message: '' }).then(onAnswer)}
      />
    </BottomSheet>
  );
}

describe('Button', () => {
  it.each([
    [150, 1],
    [500, 2],
  ])('with two taps %d ms apart, calls its handler %d time(s)', async (intervalMs, callCount) => {
    const onPress = jest.fn();
    renderWithProviders(<Button label="Salvar" onPress={onPress} />);

    await tap('Salvar', intervalMs);
    await tap('Salvar');

    expect(onPress).toHaveBeenCalledTimes(callCount);
  });

  it('ignores a tap while its handler is pending', async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    renderWithProviders(<Button label="Salvar" onPress={onPress} />);

    await tap('Salvar', 5000);
    await tap('Salvar');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('shows the error that its handler rejects with', async () => {
    renderWithProviders(
      <Button label="Salvar" onPress={() => Promise.reject(new RuleError('row_not_found'))} />,
    );

    await tap('Salvar');

    expect(screen.getByText('Este registro não existe mais.')).toBeOnTheScreen();
  });
});

describe('a confirmation opened from a sheet', () => {
  it.each([
    ['Confirmar', true],
    ['Cancelar', false],
    ['Fechar', false],
  ])('resolves %s as %s', async (buttonName, expectedAnswer) => {
    const onAnswer = jest.fn();
    renderWithProviders(<SheetWithConfirmation onAnswer={onAnswer} />);

    await tap('Excluir');
    await tap(buttonName);

    expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
  });

  it('closes alone on Android back', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    renderWithProviders(<SheetWithConfirmation onAnswer={() => {}} />);
    await tap('Excluir');

    await act(async () => addListener.mock.lastCall[1]());

    expect(screen.queryByText('Tem certeza?')).toBeNull();
    expect(screen.getByText('Pesagem')).toBeOnTheScreen();
  });
});

function SaveButton({ onUndo }) {
  const { showToast } = useToast();
  return <Button label="Salvar" onPress={() => showToast({ message: 'Salvo', onUndo })} />;
}

it('hides the toast when a confirmation opens', async () => {
  function DeleteButton() {
    const confirm = useConfirm();
    return <Button label="Excluir" onPress={() => confirm({ title: 'Excluir?', message: '' })} />;
  }
  renderWithProviders(
    <>
      <SaveButton />
      <DeleteButton />
    </>,
  );
  await tap('Salvar');

  await tap('Excluir');

  expect(screen.queryByText('Salvo')).toBeNull();
});

it('keeps a floating action above the system navigation bar', () => {
  renderWithProviders(
    <SafeAreaInsetsContext value={{ bottom: 48 }}>
      <FloatingAction label="Novo" onPress={() => {}} />
    </SafeAreaInsetsContext>,
  );

  expect(screen.getByRole('button')).toHaveStyle({ bottom: 64 });
});

it('undoes from a toast', async () => {
  const onUndo = jest.fn();
  renderWithProviders(<SaveButton onUndo={onUndo} />);

  await tap('Salvar');
  await tap('Desfazer');

  expect(onUndo).toHaveBeenCalledTimes(1);
});

it('searches a long option list without accents', async () => {
  const options = [...'ABCDEFGHI', 'Goiás'].map((label) => ({ value: label, label }));
  renderWithProviders(
    <OptionSheet isOpen title="Estado" options={options} onSelect={() => {}} onClose={() => {}} />,
  );

  fireEvent.changeText(screen.getByLabelText('Buscar'), 'goias');

  expect(screen.getByRole('radio')).toHaveTextContent('Goiás');
});
