import { screen } from '@testing-library/react-native';
import { appendChecklistItems } from '@/database/checklists';
import {
  closeTripFixture,
  insertAircraftFixture,
  insertLegFixture,
  insertTripFixture,
} from '../../../../dev/fixtures';
import { renderApp } from '../../../../test/render-app';
import { pressButton, pressCheckbox } from '../../../../test/user-actions';

function renderPostflight({ texts = ['Chocks', 'Covers'], isClosed = false } = {}) {
  return renderApp({
    seed: async (transaction) => {
      const aircraftId = await insertAircraftFixture(transaction);
      await appendChecklistItems(transaction, aircraftId, texts);
      const tripId = await insertTripFixture(transaction, { aircraftId });
      await insertLegFixture(transaction, { tripId });
      if (isClosed) await closeTripFixture(transaction, tripId);
      return tripId;
    },
    getRoutes: (tripId) => [{ name: 'Postflight', params: { tripId } }],
  });
}

it('shows the UTC time at which an item was done', async () => {
  await renderPostflight();
  await pressCheckbox('Chocks');

  expect(await screen.findByText('17:00Z')).toBeVisible();
});

it('reopens an item on a second press', async () => {
  await renderPostflight();
  await pressCheckbox('Chocks');
  await screen.findByText('1 of 2 done');
  await pressCheckbox('Chocks');

  expect(await screen.findByText('0 of 2 done')).toBeVisible();
});

it('shows the completion time after Mark all complete', async () => {
  await renderPostflight();
  await pressButton('Mark all complete');

  expect(await screen.findByText('N482TS · Completed Jan 10, 2027 17:00Z')).toBeVisible();
});

it('plays one haptic tap on Mark all complete', async () => {
  const app = await renderPostflight();
  await pressButton('Mark all complete');

  expect(app.services.haptics.tapCount).toBe(1);
});

it('adds the starter list to an empty checklist in one press', async () => {
  await renderPostflight({ texts: [] });
  await pressButton('Add starter list');

  expect(await screen.findByText('0 of 10 done')).toBeVisible();
});

it('shows the result of a closed trip without toggles', async () => {
  await renderPostflight({ isClosed: true });
  await screen.findByText('N482TS · Closed with open checklist');

  expect(screen.queryByRole('checkbox')).toBeNull();
});
