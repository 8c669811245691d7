import { act, fireEvent, screen } from '@testing-library/react-native';

export function advanceTime(elapsedMs) {
  return act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

export async function tap(buttonName, elapsedMs = 0) {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await advanceTime(elapsedMs);
}
