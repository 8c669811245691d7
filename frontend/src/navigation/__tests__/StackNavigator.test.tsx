import { fireEvent, screen } from '@testing-library/react-native';

import { ListRow, Text } from '@/components/ui';
import { renderWithProviders } from '@/components/ui/__tests__/renderWithProviders';
import { advanceTime } from '@/components/ui/__tests__/tap';

import { StackNavigator } from '../StackNavigator';

function ListScreen({ navigation }) {
  return <ListRow title="Mãe" onPress={() => navigation.push('Animal')} />;
}

function AnimalScreen() {
  return <Text>Animal</Text>;
}

const SCREENS = [
  { name: 'List', component: ListScreen },
  { name: 'Animal', component: AnimalScreen },
];

it('opens one screen for a double tap', async () => {
  jest.useFakeTimers();
  renderWithProviders(<StackNavigator initialRouteName="List" screens={SCREENS} />);
  const row = screen.getByText('Mãe');

  fireEvent.press(row);
  fireEvent.press(row);
  await advanceTime(0);

  expect(screen.getAllByText('Animal', { includeHiddenElements: true })).toHaveLength(1);
});
