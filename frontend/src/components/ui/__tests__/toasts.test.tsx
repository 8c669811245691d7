import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Button, FilterChip, useToast } from '..';
import { renderWithProviders } from './renderWithProviders';
import { advanceTime, tap } from './tap';

beforeEach(() => jest.useFakeTimers());

function SaveButton({ onUndo }) {
  const { showToast } = useToast();
  return <Button label="Salvar" onPress={() => showToast({ message: 'Salvo', onUndo })} />;
}

it('undoes from a toast', async () => {
  const onUndo = jest.fn();
  renderWithProviders(<SaveButton onUndo={onUndo} />);

  await tap('Salvar');
  await tap('Desfazer');

  expect(onUndo).toHaveBeenCalledTimes(1);
});

it('hides the toast when a sheet opens', async () => {
  renderWithProviders(
    <>
      <SaveButton />
      <FilterChip label="Lote" options={[]} value={null} />
    </>,
  );
  await tap('Salvar');

  await tap('Lote');

  expect(screen.queryByText('Salvo')).toBeNull();
});

it('announces a toast', async () => {
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  renderWithProviders(<SaveButton />);

  await tap('Salvar');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
    ['Salvo', { queue: true }],
  ]);
});

it.each([
  [false, 0],
  [true, 1],
])(
  'with screen reader %s, shows %d undo button(s) after 20 seconds',
  async (isEnabled, expectedCount) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(isEnabled);
    renderWithProviders(<SaveButton onUndo={() => {}} />);
    await tap('Salvar');

    await advanceTime(20_000);

    expect(screen.queryAllByText('Desfazer')).toHaveLength(expectedCount);
  },
);
