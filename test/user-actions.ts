import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { settleApp } from './render-app';

type Name = string | RegExp;

async function pressRole(role: string, name: Name) {
  await screen.findByRole(role, { name, disabled: false });
  await settleApp();
  fireEvent.press(await screen.findByRole(role, { name }));
  await settleApp();
}

export function pressButton(name: Name) {
  return pressRole('button', name);
}

export function pressTab(name: Name) {
  return pressRole('tab', name);
}

/** Presses a segment, or an option of a single-choice picker. */
export function pressRadio(name: Name) {
  return pressRole('radio', name);
}

export function pressCheckbox(name: Name) {
  return pressRole('checkbox', name);
}

export async function setSwitch(name: Name, value: boolean) {
  fireEvent.press(await screen.findByRole('switch', { name, checked: !value }));
  await settleApp();
}

/** Replaces a field's text and keeps the focus in it. */
export async function typeText(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settleApp();
}

/** Replaces a field's text and leaves the field. */
export async function fillField(label: Name, text: string) {
  await typeText(label, text);
  fireEvent(await screen.findByLabelText(label), 'blur');
  await settleApp();
}

/** Answers the date picker that is open. date is YYYY-MM-DD. */
export async function pickDate(date: string) {
  fireEvent(await screen.findByTestId('date-picker'), 'change', date);
  if (Platform.OS === 'ios') await pressButton('Set date');
  await settleApp();
}
