import { screen } from '@testing-library/react-native';
import {
  insertAircraftFixture,
  insertSquawkFixture,
  insertTripFixture,
} from '../../../../dev/fixtures';
import { renderApp } from '../../../../test/render-app';
import { pressButton } from '../../../../test/user-actions';

function renderAircraft({ tripCount = 0, isGrounded = false }) {
  return renderApp({
    seed: async (transaction) => {
      const aircraftId = await insertAircraftFixture(transaction);
      for (let index = 0; index < tripCount; index += 1) {
        await insertTripFixture(transaction, { aircraftId });
      }
      if (isGrounded) {
        await insertSquawkFixture(transaction, { aircraftId, tripId: null, severity: 'Grounding' });
      }
      return aircraftId;
    },
    getRoutes: (aircraftId) => [{ name: 'Aircraft', params: { aircraftId } }],
  });
}

it('lists the three newest trips', async () => {
  await renderAircraft({ tripCount: 4 });
  const subtitles = await screen.findAllByText(/^2027-00\d · /);

  expect(subtitles.map((subtitle) => String(subtitle.props.children).slice(0, 8))).toEqual([
    '2027-004',
    '2027-003',
    '2027-002',
  ]);
});

it('opens a listed trip', async () => {
  await renderAircraft({ tripCount: 1 });
  await pressButton(/2027-001/);

  expect(await screen.findByRole('button', { name: 'Add leg' })).toBeVisible();
});

it('links to the older trips', async () => {
  await renderAircraft({ tripCount: 4 });
  await pressButton('All trips');

  expect(await screen.findByRole('button', { name: /2027-001/ })).toBeVisible();
});

it('shows an open Grounding squawk as a banner', async () => {
  await renderAircraft({ isGrounded: true });

  expect(await screen.findByText('Grounding squawk: Lights')).toBeVisible();
});

it('says that the aircraft was deleted when it no longer exists', async () => {
  await renderApp({ getRoutes: () => [{ name: 'Aircraft', params: { aircraftId: 'deleted' } }] });

  expect(await screen.findByText('This aircraft was deleted.')).toBeVisible();
});
