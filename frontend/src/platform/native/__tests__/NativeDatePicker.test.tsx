import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderWithProviders } from '@/components/ui/__tests__/renderWithProviders';

import { NativeDatePicker } from '../NativeDatePicker';

jest.useFakeTimers();

function openPicker(onSelect) {
  renderWithProviders(
    <NativeDatePicker title="Data" value="2027-01-08" onSelect={onSelect} onClose={() => {}} />,
  );
  const picker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  return picker.mock.lastCall[0];
}

it('opens on the given date in the time zone of the phone', () => {
  expect(openPicker().value).toEqual(new Date(2027, 0, 8));
});

it('reports a date picked late in the evening as that date', async () => {
  const onSelect = jest.fn();
  const { onValueChange } = openPicker(onSelect);

  await act(async () => onValueChange({}, new Date(2027, 1, 28, 23, 30)));
  if (Platform.OS === 'ios') {
    await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Confirmar' })));
  }

  expect(onSelect).toHaveBeenCalledWith('2027-02-28');
});
