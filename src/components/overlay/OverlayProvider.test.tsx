import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { renderApp } from '../../../test/render-app';
import { pressButton, typeText } from '../../../test/user-actions';

/** Android's back button, or VoiceOver's escape gesture. */
function triggerSystemBack() {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else fireEvent(screen.getByText('Discard unfinished entry?'), 'accessibilityEscape');
}

it('closes only the sheet on the system back action', async () => {
  const { restart } = await renderApp({
    getRoutes: () => [{ name: 'PilotEditor', params: { pilotId: 'new-pilot' } }],
  });
  await typeText('Name', 'Lee');
  await restart();
  await pressButton('Discard');

  triggerSystemBack();

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Lee');
});
