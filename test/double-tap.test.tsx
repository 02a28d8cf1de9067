import { fireEvent, screen } from '@testing-library/react-native';
import { appendChecklistItems } from '@/database/checklists';
import type { Transaction } from '@/database/database';
import { updateSettings } from '@/database/settings';
import * as fixtures from '../dev/fixtures';
import { createBackupFixture } from './backup-fixtures';
import { renderExportScreen } from './export-actions';
import { renderApp, settleApp, type TestRoute } from './render-app';
import type { TestServices } from './test-services';
import { fillField, pressButton, pressRadio, typeText } from './user-actions';

// Close trip, Return leg, the time stamps, Export backup and a purchase are tested with their screens.

const tripId = 'trip';
const aircraftId = 'aircraft';
const TRIP: TestRoute = { name: 'Trip', params: { tripId } };
const LEG_EDITOR: TestRoute = { name: 'LegEditor', params: { tripId, legId: 'leg' } };
const SQUAWKS: TestRoute = { name: 'TripSquawks', params: { tripId } };
const CHECKLIST: TestRoute = { name: 'ChecklistEditor', params: { aircraftId } };

type Options = {
  seed?(transaction: Transaction): Promise<unknown>;
  configure?(services: TestServices): void;
};

/** Opens routes with a Draft of one leg, flown by the pilot. */
async function renderWithTrip(routes: TestRoute[], { seed, configure }: Options = {}) {
  const app = await renderApp({
    configure,
    seed: async (transaction) => {
      await fixtures.insertAircraftFixture(transaction, { id: aircraftId });
      const picId = await fixtures.insertPilotFixture(transaction, 'Dana Whitfield');
      await updateSettings(transaction, { ownPilotId: picId });
      await fixtures.insertTripFixture(transaction, { id: tripId, aircraftId, picId });
      await fixtures.insertLegFixture(transaction, { id: 'leg', tripId });
      await seed?.(transaction);
    },
    getRoutes: () => routes,
  });
  return {
    ...app,
    /** source is the SQL after FROM. */
    countRows: async (source: string) =>
      (await app.read((reader) => reader.getAll(`SELECT 1 FROM ${source}`))).length,
  };
}

async function seedClosedTrip(transaction: Transaction) {
  await fixtures.insertExpenseFixture(transaction, { tripId, paymentTypeId: 'cash' });
  await fixtures.insertTrendEntryFixture(transaction, tripId);
  await fixtures.closeTripFixture(transaction, tripId);
}

describe.each([
  { timing: 'while the first tap is being handled', isDelayed: false },
  { timing: 'after the first tap has written', isDelayed: true },
])('a second tap $timing', ({ isDelayed }) => {
  async function doubleTapButton(name: string | RegExp) {
    await screen.findByRole('button', { name });
    await settleApp();
    const button = await screen.findByRole('button', { name, disabled: false });
    fireEvent.press(button);
    if (isDelayed) await settleApp();
    fireEvent.press(button);
    await settleApp();
  }

  it('on New trip and Add leg stores one trip and counts it once', async () => {
    const app = await renderWithTrip([]);
    await doubleTapButton('New trip');
    await doubleTapButton('Add leg');
    await screen.findByLabelText('From');

    expect(await app.countRows('trips')).toBe(2);
    expect(await app.countRows('entitlement WHERE trips_created = 2')).toBe(1);
  });

  it('on Add leg and Done stores one leg and goes back one screen', async () => {
    const app = await renderWithTrip([TRIP]);
    await doubleTapButton('Add leg');
    await typeText('To', 'KVNY');
    await doubleTapButton('Done');

    expect(await screen.findByRole('heading', { name: 'Trip 2027-001' })).toBeVisible();
    expect(await app.countRows('legs')).toBe(2);
  });

  it('on Add expense and Done stores one expense', async () => {
    const app = await renderWithTrip([TRIP]);
    await doubleTapButton('Add expense');
    await typeText('Amount', '245');
    await pressButton('Type: Choose');
    await pressRadio('Handling');
    await doubleTapButton('Done');

    expect(await app.countRows('expenses')).toBe(1);
  });

  it('on Capture receipt and Use photo stores one photo', async () => {
    const app = await renderWithTrip([TRIP]);
    await pressButton('Add expense');
    await doubleTapButton('Capture receipt');
    await doubleTapButton('Use photo');
    await pressButton('No');

    expect(await app.countRows('photos')).toBe(1);
  });

  it('on Add squawk and Done stores one squawk', async () => {
    const app = await renderWithTrip([SQUAWKS]);
    await doubleTapButton('Add squawk');
    await fillField('System', 'Lights');
    await typeText('Description', 'Beacon inoperative.');
    await doubleTapButton('Done');

    expect(await app.countRows('squawks')).toBe(1);
  });

  it('on Mark closed leaves the squawk closed on its trip', async () => {
    const app = await renderWithTrip([SQUAWKS], {
      seed: (transaction) => fixtures.insertSquawkFixture(transaction, { aircraftId, tripId }),
    });
    await doubleTapButton('Mark closed: Lights');

    expect(await app.countRows("squawks WHERE closing_trip_id = 'trip'")).toBe(1);
  });

  it('on Add reading and Done stores one reading', async () => {
    const app = await renderWithTrip([{ name: 'TripTrends', params: { tripId } }]);
    await doubleTapButton('Add reading');
    await typeText('ITT', '688');
    await doubleTapButton('Done');

    expect(await app.countRows('trend_readings')).toBe(1);
  });

  it('on New passenger and Done stores one Library record', async () => {
    const app = await renderWithTrip([{ name: 'LibraryList', params: { kind: 'passenger' } }]);
    await doubleTapButton('New passenger');
    await typeText('Name', 'Inés Carreño');
    await doubleTapButton('Done');

    expect(await app.countRows('passengers')).toBe(1);
  });

  it('on quick-add stores one passenger and keeps it selected', async () => {
    const app = await renderWithTrip([TRIP, LEG_EDITOR]);
    await pressButton('Add passengers');
    await typeText('Search or type a new name', 'Inés Carreño');
    await doubleTapButton('Add “Inés Carreño”');

    expect(await app.countRows('passengers')).toBe(1);
    expect(await app.countRows('leg_passengers')).toBe(1);
  });

  it('on Add another stores one checklist item', async () => {
    const editor: TestRoute = {
      name: 'ChecklistItemEditor',
      params: { aircraftId, itemId: 'new' },
    };
    const app = await renderWithTrip([CHECKLIST, editor]);
    await typeText('Item', 'Covers on');
    await doubleTapButton('Add another');

    expect(await app.countRows('checklist_items')).toBe(1);
  });

  it('on Add starter list adds each item once', async () => {
    const app = await renderWithTrip([CHECKLIST]);
    await doubleTapButton('Add starter list');

    expect(await app.countRows('checklist_items')).toBe(10);
  });

  it('on Mark all complete leaves every item done', async () => {
    const app = await renderWithTrip([TRIP, { name: 'Postflight', params: { tripId } }], {
      seed: (transaction) => appendChecklistItems(transaction, aircraftId, ['Covers', 'Chocks']),
    });
    await doubleTapButton('Mark all complete');

    expect(await app.countRows('checklist_results')).toBe(2);
  });

  it('on Mark paid records one payment', async () => {
    const app = await renderWithTrip([TRIP], { seed: seedClosedTrip });
    await doubleTapButton('Mark paid');

    expect(await app.countRows('trip_payments')).toBe(1);
  });

  it('on the confirmation of Reopen trip restores the counters once', async () => {
    const app = await renderWithTrip([TRIP], { seed: seedClosedTrip });
    await pressButton('Trip actions');
    await pressButton(/^Reopen trip/);
    await doubleTapButton('Reopen trip');

    expect(await app.countRows("counter_events WHERE kind = 'Reopen'")).toBe(1);
  });

  it.each(['Send by e-mail', 'Send by text', 'Share'])('on %s opens one composer', async (name) => {
    const { messages } = await renderExportScreen({
      configure: ({ messaging }) => void messaging.responses.push('stay'),
    });
    await doubleTapButton(name);

    expect(messages).toHaveLength(1);
  });

  it.each<TestRoute>([
    { name: 'TrendExport', params: { aircraftId, tripId } },
    { name: 'LogbookExport', params: { tripId } },
  ])('on Send by e-mail in $name opens one composer', async (route) => {
    const { services } = await renderWithTrip([route], {
      seed: seedClosedTrip,
      configure: ({ messaging }) => void messaging.responses.push('stay'),
    });
    await doubleTapButton('Send by e-mail');

    expect(services.messaging.messages).toHaveLength(1);
  });

  it('on Yes after a share records one send', async () => {
    const { readSheet } = await renderExportScreen();
    await pressRadio('PDF');
    await pressButton('Share');
    await doubleTapButton('Yes');

    expect((await readSheet()).shareEvents).toHaveLength(1);
  });

  it('on Restore keeps the replaced records and adds one data set', async () => {
    const bytes = await createBackupFixture();
    const { services } = await renderWithTrip([{ name: 'Backup' }], {
      configure: ({ documentPicker }) => void (documentPicker.documentBytes = bytes),
    });
    await doubleTapButton(/Restore from a backup/);
    await doubleTapButton('Restore');
    await screen.findByText('Backup restored');

    expect(services.sqlite.listNames()).toEqual([
      'catalog.db',
      'records-initial.db',
      expect.stringMatching(/^records-id-/),
    ]);
  });
});
