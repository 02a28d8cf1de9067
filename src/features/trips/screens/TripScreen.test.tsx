import { screen } from '@testing-library/react-native';
import { saveTypedCounters } from '@/database/aircraft';
import type { Transaction } from '@/database/database';
import { getEntitlement } from '@/database/entitlement';
import { listDraftsByKind } from '@/database/form-drafts';
import { recordSend } from '@/database/share-events';
import { getTripSheet } from '@/database/trip-sheet';
import { findTrip } from '@/database/trips';
import {
  closeTripFixture,
  insertAircraftFixture,
  insertExpenseFixture,
  insertPilotFixture,
  insertSquawkFixture,
  insertTrendEntryFixture,
} from '../../../../dev/fixtures';
import { renderApp } from '../../../../test/render-app';
import { createUniformCounters, insertFlownTrip } from '../../../../test/trip-store';
import {
  fillField,
  pickDate,
  pressButton,
  pressRadio,
  typeText,
} from '../../../../test/user-actions';

type Ids = { aircraftId: string; tripId: string };

/** Trip 2027-001 in N482TS with one leg, and the single-engine N19KA. */
async function renderTrip(
  seed?: (transaction: Transaction, ids: Ids) => Promise<unknown>,
  openedTripId?: string,
) {
  const app = await renderApp({
    seed: async (transaction) => {
      await insertAircraftFixture(transaction, { registration: 'N19KA', engineCount: 1 });
      const aircraftId = await insertAircraftFixture(transaction);
      const picId = await insertPilotFixture(transaction, 'Alex Moran');
      const tripId = await insertFlownTrip(transaction, { aircraftId, picId, client: 'Lund' });
      await seed?.(transaction, { aircraftId, tripId });
      return openedTripId ?? tripId;
    },
    getRoutes: (tripId) => [{ name: 'Trip', params: { tripId } }],
  });
  return { ...app, readSheet: () => app.read((reader) => getTripSheet(reader, app.seeded)) };
}

function renderNewTrip() {
  return renderTrip(undefined, 'new');
}

function renderClosedTrip(seed?: (transaction: Transaction, ids: Ids) => Promise<unknown>) {
  return renderTrip(async (transaction, ids) => {
    await closeTripFixture(transaction, ids.tripId);
    await seed?.(transaction, ids);
  });
}

function expandHeader() {
  return pressButton(/^N482TS · Citation/);
}

async function pressMenuItem(name: string) {
  await pressButton('Trip actions');
  await pressButton(name);
}

describe('a new trip', () => {
  it('stores the last aircraft, crew and client with one tap on Add leg', async () => {
    const app = await renderNewTrip();
    await pressButton('Add leg');

    expect(await app.readSheet()).toMatchObject({
      tripNumber: '2027-002',
      aircraft: { registration: 'N482TS' },
      picName: 'Alex Moran',
      client: 'Lund',
    });
  });

  it('is stored when Expenses is opened before any leg', async () => {
    const app = await renderNewTrip();
    await pressButton(/^Expenses/);
    await screen.findByRole('button', { name: 'Add expense' });

    expect(await app.readSheet()).toMatchObject({ tripNumber: '2027-002', legs: [] });
  });

  it('asks for the aircraft when Legs is opened without one', async () => {
    await renderApp({ getRoutes: () => [{ name: 'Trip', params: { tripId: 'new' } }] });
    await pressButton(/^Legs/);

    expect(await screen.findByRole('heading', { name: 'Aircraft' })).toBeVisible();
  });

  it('stores and counts nothing when left untouched', async () => {
    const app = await renderNewTrip();
    await screen.findByLabelText('Client');
    await pressButton('Back');

    const stored = await app.read(async (reader) => ({
      trip: await findTrip(reader, 'new'),
      drafts: await listDraftsByKind(reader, 'trip'),
      tripsCreated: (await getEntitlement(reader)).tripsCreated,
    }));
    expect(stored).toEqual({ trip: null, drafts: [], tripsCreated: 1 });
  });

  it('is counted once over several edits', async () => {
    const app = await renderNewTrip();
    await fillField('Client', 'Reyes');
    await fillField('Trip number', 'R-17');

    expect((await app.read(getEntitlement)).tripsCreated).toBe(2);
  });

  it('restores typed text after a restart', async () => {
    const app = await renderNewTrip();
    await typeText('Client', 'Rey');
    await app.restart();

    expect(await screen.findByLabelText('Client')).toHaveDisplayValue('Rey');
  });

  it('warns of a duplicate number', async () => {
    await renderNewTrip();
    await fillField('Trip number', '2027-001');

    expect(await screen.findByText('Another trip is also numbered 2027-001.')).toBeVisible();
  });

  it('stays on the screen and names a blank trip number', async () => {
    await renderNewTrip();
    await typeText('Trip number', '');
    await pressButton('Add leg');

    expect(await screen.findByText('Trip number is required.')).toBeVisible();
  });

  it('quick-adds a pilot', async () => {
    const app = await renderNewTrip();
    await pressButton('SIC: Choose');
    await typeText('Search or type a new name', 'Sam Okafor');
    await pressButton('Add “Sam Okafor”');

    expect((await app.readSheet()).sicName).toBe('Sam Okafor');
  });

  it('moves a pilot who is picked for the other seat', async () => {
    const app = await renderNewTrip();
    await pressButton('SIC: Choose');
    await pressRadio('Alex Moran');

    expect(await app.readSheet()).toMatchObject({ picName: null, sicName: 'Alex Moran' });
  });
});

describe('changing the aircraft', () => {
  async function pickSingleEngineAircraft() {
    await expandHeader();
    await pressButton('Aircraft: N482TS');
    await pressRadio('N19KA');
  }

  it('needs no confirmation when it affects nothing', async () => {
    const app = await renderTrip();
    await pickSingleEngineAircraft();

    expect((await app.readSheet()).aircraft.registration).toBe('N19KA');
  });

  it('names the squawks that it would move', async () => {
    await renderTrip(insertSquawkFixture);
    await pickSingleEngineAircraft();

    expect(await screen.findByText('1 squawk will move to N19KA.')).toBeVisible();
  });

  it('keeps the aircraft when the confirmation is cancelled', async () => {
    const app = await renderTrip(insertSquawkFixture);
    await pickSingleEngineAircraft();
    await pressButton('Cancel');

    expect((await app.readSheet()).aircraft.registration).toBe('N482TS');
  });

  it('explains a refusal', async () => {
    await renderTrip((transaction, { tripId }) =>
      insertTrendEntryFixture(transaction, tripId, [{}, {}]),
    );
    await pickSingleEngineAircraft();

    expect(await screen.findByText(/engine 2, which N19KA doesn't have/)).toBeOnTheScreen();
  });
});

it('deletes a Draft after a confirmation and returns to the list', async () => {
  await renderTrip();
  await pressMenuItem('Delete trip');
  await pressButton('Delete trip');

  expect(await screen.findByText('No trip sheets yet')).toBeVisible();
});

describe('a closed trip', () => {
  function insertOwedExpense(transaction: Transaction, { tripId }: Ids) {
    return insertExpenseFixture(transaction, { tripId, paymentTypeId: 'cash' });
  }

  it('is not deleted until its number is typed', async () => {
    await renderClosedTrip();
    await pressMenuItem('Delete trip');
    await pressButton('Delete trip');

    expect(await screen.findByText("That doesn't match 2027-001.")).toBeVisible();
  });

  it('is deleted once its number is typed', async () => {
    await renderClosedTrip();
    await pressMenuItem('Delete trip');
    await typeText('Type 2027-001 to confirm', '2027-001');
    await pressButton('Delete trip');

    expect(await screen.findByText('No trip sheets yet')).toBeVisible();
  });

  it('reopens into the editor', async () => {
    await renderClosedTrip();
    await pressMenuItem('Reopen trip');
    await pressButton('Reopen trip');

    expect(await screen.findByRole('button', { name: 'Close trip' })).toBeVisible();
  });

  it('shows both values before a reopen that discards a manual edit', async () => {
    await renderClosedTrip((transaction, { aircraftId }) =>
      saveTypedCounters(transaction, aircraftId, createUniformCounters(12_100)),
    );
    await pressMenuItem('Reopen trip');
    await screen.findByRole('button', { name: 'Discard and reopen' });

    expect(screen.getByLabelText('Airframe: 1,210.0 hours, 900 cycles')).toBeVisible();
    expect(screen.getByLabelText('Airframe: 1,200.0 hours, 900 cycles')).toBeVisible();
  });

  it('lists its sends', async () => {
    await renderClosedTrip((transaction, { tripId }) =>
      recordSend(transaction, { tripId, revision: 1, formats: ['Sheet'], channel: 'Email' }),
    );

    expect(await screen.findByText('Spreadsheet by e-mail')).toBeVisible();
  });

  it('shows "Changed since sent" after a late expense', async () => {
    await renderClosedTrip(async (transaction, { tripId }) => {
      await recordSend(transaction, { tripId, revision: 1, formats: ['PDF'], channel: 'Email' });
      await insertExpenseFixture(transaction, { tripId });
    });

    expect(await screen.findByText('Changed since sent')).toBeVisible();
  });

  it('is owed again after Mark paid is undone', async () => {
    const app = await renderClosedTrip(insertOwedExpense);
    await pressButton('Mark paid');
    await pressButton('Undo');

    expect((await app.readSheet()).payments).toEqual([]);
  });

  it('takes another payment date', async () => {
    const app = await renderClosedTrip(insertOwedExpense);
    await pressButton('Mark paid');
    await pressButton(/^Paid Jan 10, 2027/);
    await pressButton('Change date');
    await pickDate('2027-01-09');

    expect((await app.readSheet()).payments).toMatchObject([
      { date: '2027-01-09', amountMinorUnits: 148_620 },
    ]);
  });
});
