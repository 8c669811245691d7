import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { CardList, EarTag, ScrollBody, SwitchRow, Text } from '..';
import { renderWithProviders } from './renderWithProviders';

it('names a switch with the prop that the native view reads', () => {
  renderWithProviders(<SwitchRow label="Lembretes" value={false} />);

  expect(screen.getByLabelText('Lembretes')).toHaveProp('accessibilityLabel', 'Lembretes');
});

it('toggles a switch when its label is pressed', () => {
  const onChange = jest.fn();
  renderWithProviders(<SwitchRow label="Lembretes" value={false} onChange={onChange} />);

  fireEvent.press(screen.getByText('Lembretes', { includeHiddenElements: true }));

  expect(onChange).toHaveBeenCalledWith(true);
});

it('names an ear tag for screen readers', () => {
  renderWithProviders(<EarTag tag="1234" />);

  expect(screen.getByText('1234')).toHaveAccessibleName('Brinco 1234');
});

it('sets no line height on text that shrinks to fit', () => {
  renderWithProviders(<Text adjustsFontSizeToFit>Relatórios</Text>);

  expect(screen.getByText('Relatórios')).toHaveStyle({ lineHeight: undefined });
});

it.each([
  ['ScrollBody', <ScrollBody />],
  ['CardList', <CardList items={[]} />],
])('lets the end of a %s scroll above the keyboard', (_name, element) => {
  useKeyboardState.mockImplementation((selector) => selector({ height: 280 }));

  renderWithProviders(element);

  expect(screen.getByTestId('keyboard-spacer')).toHaveStyle({ height: 280 });
});
