import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { BottomSheet, Button, FilterChip, OptionSheet, useConfirm } from '..';
import { renderWithProviders } from './renderWithProviders';
import { tap } from './tap';

beforeEach(() => {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(false);
});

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

async function openLotSheet(elapsedMs) {
  renderWithProviders(
    <FilterChip label="Lote" options={[{ value: 'cria', label: 'Cria' }]} value="cria" />,
  );
  await tap('Lote: Cria', elapsedMs);
}

function getFocusedView() {
  return AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[0];
}

describe('a screen reader', () => {
  it('cannot reach the screen behind a sheet', async () => {
    await openLotSheet();

    expect(screen.queryByRole('button', { name: 'Lote: Cria' })).toBeNull();
  });

  it('moves to the title of a sheet that opens', async () => {
    await openLotSheet(500);

    expect(getFocusedView().props.children[0].props).toMatchObject({
      role: 'heading',
      children: 'Lote',
    });
  });

  it('returns to the control that opened the sheet', async () => {
    await openLotSheet(500);

    await tap('Fechar', 500);

    expect(getFocusedView().props.accessibilityLabel).toBe('Lote: Cria');
  });
});

it.each([
  [false, 100, 1],
  [false, 300, 0],
  [true, 0, 0],
])(
  'with reduced motion %s, %d ms after closing, draws %d sheet(s)',
  async (isReduced, elapsedMs, expectedCount) => {
    useReducedMotion.mockReturnValue(isReduced);
    await openLotSheet();

    await tap('Fechar', elapsedMs);

    expect(screen.queryAllByText('Todos', { includeHiddenElements: true })).toHaveLength(
      expectedCount,
    );
  },
);

it.each([
  [0.4, true],
  [0, false],
])(
  'with %d of the sheet still hidden, captures touches: %s',
  async (fraction, expectedIsCaptured) => {
    jest
      .spyOn(jest.requireMock('react-native-reanimated'), 'withTiming')
      .mockReturnValueOnce(fraction);

    await openLotSheet();

    const { onStartShouldSetResponderCapture } = screen.UNSAFE_getByProps({
      behavior: 'padding',
    }).props;
    expect(onStartShouldSetResponderCapture()).toBe(expectedIsCaptured);
  },
);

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
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    renderWithProviders(<SheetWithConfirmation onAnswer={() => {}} />);
    await tap('Excluir');
    platform.restore();

    await act(async () => addListener.mock.lastCall[1]());

    expect(screen.queryByText('Tem certeza?')).toBeNull();
    expect(screen.getByText('Pesagem')).toBeOnTheScreen();
  });
});

it('searches a long option list without accents', async () => {
  const options = [...'ABCDEFGHIJ', 'Goiás'].map((label) => ({ value: label, label }));
  renderWithProviders(
    <OptionSheet isOpen title="Estado" options={options} onSelect={() => {}} onClose={() => {}} />,
  );

  fireEvent.changeText(screen.getByLabelText('Buscar'), 'goias');

  expect(screen.getByRole('radio')).toHaveTextContent('Goiás');
});
