import { act, render, screen } from '@testing-library/react-native';
import {
  KeyboardController,
  KeyboardToolbar,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { showToast } from '@/providers/toast';
import { ConfirmSheet } from './overlay/ConfirmSheet';
import { KeyboardNavigation } from './ui/KeyboardNavigation';
import { ToastHost } from './ui/ToastHost';

function setKeyboardHeight(height: number) {
  const state = { ...KeyboardController.state(), height, isVisible: height > 0 };
  jest.mocked(useKeyboardState).mockImplementation((selectValue) => selectValue?.(state));
}

function renderTypedConfirmation() {
  render(
    <ConfirmSheet
      title="Delete trip?"
      message="This cannot be undone."
      confirmLabel="Delete"
      requiredText="DELETE"
      onClose={jest.fn()}
    />,
  );
}

it('shows a toast above the keyboard and its toolbar', () => {
  setKeyboardHeight(300);
  render(<ToastHost />);
  act(() => showToast({ message: 'Item added.' }));
  expect(screen.getByTestId('toast')).toHaveStyle({ marginBottom: 362 });
});

it('mounts the toolbar before the keyboard shows', () => {
  setKeyboardHeight(0);
  render(<KeyboardNavigation />);
  const views = screen.UNSAFE_getAllByType(KeyboardToolbar);
  expect(views.some((view) => 'insets' in view.props)).toBe(true);
});

it('hides Cancel in a typed confirmation while the keyboard is visible', () => {
  setKeyboardHeight(300);
  renderTypedConfirmation();
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

it('offers Cancel in a typed confirmation while the keyboard is hidden', () => {
  setKeyboardHeight(0);
  renderTypedConfirmation();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
});
