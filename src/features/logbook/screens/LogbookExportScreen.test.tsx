import { screen, waitFor } from '@testing-library/react-native';
import { updateSettings } from '@/database/settings';
import { getTripSheet } from '@/database/trip-sheet';
import {
  closeTripFixture,
  insertAircraftFixture,
  insertLegFixture,
  insertPilotFixture,
  insertTripFixture,
} from '../../../../dev/fixtures';
import { renderApp } from '../../../../test/render-app';
import { pickDate, pressButton, pressRadio } from '../../../../test/user-actions';

/** A closed trip flown as SIC: one leg of 1.8 block hours, and one without In. */
function renderLogbook({ hasOwnPilot = true } = {}) {
  return renderApp({
    seed: async (transaction) => {
      const aircraftId = await insertAircraftFixture(transaction);
      const sicId = await insertPilotFixture(transaction, 'Sam Okafor');
      const tripId = await insertTripFixture(transaction, { aircraftId, sicId });
      await insertLegFixture(transaction, { tripId });
      await insertLegFixture(transaction, {
        tripId,
        fromAirport: 'KASE',
        toAirport: 'KVNY',
        date: '2027-01-09',
        inMinutes: null,
      });
      await closeTripFixture(transaction, tripId);
      if (hasOwnPilot) await updateSettings(transaction, { ownPilotId: sicId });
      return tripId;
    },
    getRoutes: (tripId) => [{ name: 'LogbookExport', params: { tripId } }],
  });
}

async function sendByEmail(app: Awaited<ReturnType<typeof renderLogbook>>) {
  await pressButton('Send by e-mail');
  await waitFor(() => expect(app.services.messaging.messages).toHaveLength(1));
  return app.services.messaging.messages[0]?.files;
}

it('totals by seat once the pilot has chosen "me"', async () => {
  await renderLogbook({ hasOwnPilot: false });
  await pressButton('Choose my name');
  await pressRadio('Sam Okafor');

  expect(await screen.findByLabelText('SIC hours: 1.8')).toBeVisible();
});

it('names a leg that is left out, with the reason', async () => {
  await renderLogbook();

  expect(await screen.findByRole('button', { name: /KASE → KVNY/ })).toHaveTextContent(
    /No In time/,
  );
});

it('attaches a ForeFlight file of the trip', async () => {
  const app = await renderLogbook();

  expect(await sendByEmail(app)).toMatchObject([
    {
      name: 'ForeFlight-logbook-2027-001.csv',
      text: expect.stringContaining(
        '2027-01-08,N482TS,KTEB,KASE,,13:50,14:00,15:30,15:38,,,1.8,,1.8',
      ),
    },
  ]);
});

it('attaches a MyFlightbook file of a date range', async () => {
  const app = await renderLogbook();
  await pressRadio('Date range');
  await pressButton('This year');
  await pressRadio('MyFlightbook');

  expect(await sendByEmail(app)).toMatchObject([
    {
      name: 'MyFlightbook-logbook-2027-01-01-to-2027-01-10.csv',
      text: expect.stringContaining('2027-01-08,N482TS,Citation XLS+,KTEB,KASE,1.8,,1.8,1'),
    },
  ]);
});

it('leaves the trip Closed, with no send recorded', async () => {
  const app = await renderLogbook();
  await sendByEmail(app);

  expect(await app.read((reader) => getTripSheet(reader, app.seeded))).toMatchObject({
    status: 'Closed',
    shareEvents: [],
  });
});

it('offers no send for a range without legs', async () => {
  await renderLogbook();
  await pressRadio('Date range');
  await pressButton('Last month');
  await screen.findByText(/No legs to export/);

  expect(screen.queryByRole('button', { name: 'Send by e-mail' })).toBeNull();
});

it('shows an error for a last day before the first', async () => {
  await renderLogbook();
  await pressRadio('Date range');
  await pressButton(/^Last day/);
  await pickDate('2026-11-01');

  expect(await screen.findByText('Last day is before the first day.')).toBeVisible();
});
