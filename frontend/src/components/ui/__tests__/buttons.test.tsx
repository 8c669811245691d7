import { RuleError } from '@aboio/domain/errors';
import { fireEvent, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Button, FloatingAction } from '..';
import { renderWithProviders } from './renderWithProviders';
import { advanceTime, tap } from './tap';

beforeEach(() => jest.useFakeTimers());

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

  it('shows no spinner for a synchronous handler', async () => {
    renderWithProviders(<Button label="Abrir" onPress={() => {}} />);

    fireEvent.press(screen.getByRole('button'));

    expect(screen.getByRole('button')).not.toBeBusy();
    await advanceTime(0);
  });

  it('shows the error that its handler rejects with', async () => {
    renderWithProviders(
      <Button label="Salvar" onPress={() => Promise.reject(new RuleError('row_not_found'))} />,
    );

    await tap('Salvar');

    expect(screen.getByText('Este registro não existe mais.')).toBeOnTheScreen();
  });
});

it('keeps a floating action above the system navigation bar', () => {
  renderWithProviders(
    <SafeAreaInsetsContext value={{ bottom: 48 }}>
      <FloatingAction label="Novo" onPress={() => {}} />
    </SafeAreaInsetsContext>,
  );

  expect(screen.getByRole('button')).toHaveStyle({ bottom: 64 });
});
