import { screen } from '@testing-library/react-native';
import { insertAircraftFixture } from '../../dev/fixtures';
import { renderApp } from '../render-app';
import { fillField, pressButton, pressRadio } from '../user-actions';

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

it('makes no network request from a new trip to a sent report', async () => {
  const requestNetwork = jest.fn();
  for (const name of NETWORK_APIS) {
    Object.defineProperty(globalThis, name, { value: requestNetwork, configurable: true });
  }
  const app = await renderApp({ seed: (transaction) => insertAircraftFixture(transaction) });

  await pressButton('New trip');
  await pressButton('Add leg');
  await fillField('Off', '1400');
  await fillField('On', '1530');
  await pressButton('Done');
  await pressButton('Add expense');
  await fillField('Amount', '245');
  await pressButton(/^Type: /);
  await pressRadio('Fuel');
  await pressButton('Capture receipt');
  await pressButton('Use photo');
  await pressButton('No');
  await pressButton('Done');
  await pressButton('Close trip');
  await screen.findByText('Ending values');
  await pressButton('Close trip');
  await pressButton('Send report');
  await pressButton('Send by e-mail');

  expect(app.services.messaging.messages).toHaveLength(1);
  expect(requestNetwork).not.toHaveBeenCalled();
});
