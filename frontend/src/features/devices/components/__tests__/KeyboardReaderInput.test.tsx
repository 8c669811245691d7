import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { KeyboardReaderInput } from '../KeyboardReaderInput';

const FIRST_EID = '076000000000012';
const SECOND_EID = '076000000000034';

let mockEids;

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('@/store', () => ({ useAppSelector: () => 'unlocked' }));
jest.mock('../../hooks/useDevices', () => ({
  useDevices: () => ({ hasKeyboardReader: true }),
  useDeviceManager: () => ({ eids: { dispatchEid: (eid) => mockEids.push(eid) } }),
}));
jest.useFakeTimers();

beforeEach(() => {
  mockEids = [];
  render(<KeyboardReaderInput />);
});

function getInput() {
  return screen.getByTestId('keyboard-reader-input', { includeHiddenElements: true });
}

function submitText(text) {
  fireEvent.changeText(getInput(), text);
  fireEvent(getInput(), 'submitEditing', { nativeEvent: { text } });
}

it.each([
  ['was cleared', SECOND_EID, SECOND_EID],
  ['was cleared and the tag repeats', FIRST_EID, FIRST_EID],
  ['was not cleared', FIRST_EID + SECOND_EID, SECOND_EID],
])('reads the next tag when the input %s', (_description, nextText, expectedEid) => {
  submitText(FIRST_EID);
  submitText(nextText);

  expect(mockEids).toEqual([FIRST_EID, expectedEid]);
});

it('reads a tag once when the reader ends it with two line breaks', () => {
  submitText(FIRST_EID);
  fireEvent(getInput(), 'submitEditing', { nativeEvent: { text: FIRST_EID } });

  expect(mockEids).toEqual([FIRST_EID]);
});

it('drops the part of a tag that was typed before a loss of focus', () => {
  fireEvent.changeText(getInput(), '0760');
  act(() => jest.advanceTimersByTime(250));

  submitText(`0760${SECOND_EID}`);

  expect(mockEids).toEqual([SECOND_EID]);
});
