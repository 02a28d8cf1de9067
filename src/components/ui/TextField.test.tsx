import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { TextField } from './TextField';

const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

beforeEach(() => {
  jest.useFakeTimers();
  dismissKeyboard.mockClear();
  render(<TextField label="Vendor" />);
  fireEvent(screen.getByLabelText('Vendor'), 'submitEditing');
});

it('keeps the keyboard when Return moves the focus to the next field', () => {
  fireEvent(screen.getByLabelText('Vendor'), 'blur');
  jest.runAllTimers();

  expect(dismissKeyboard).not.toHaveBeenCalled();
});

it('dismisses the keyboard when Return finds no next field', () => {
  jest.runAllTimers();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
