import { act, fireEvent, screen } from '@testing-library/react-native';
import { saveTypedCounters } from '@/database/aircraft';
import { listCounterEvents } from '@/database/aircraft-counters';
import { saveChecklistItem } from '@/database/checklists';
import type { Transaction } from '@/database/database';
import { listDraftsByKind } from '@/database/form-drafts';
import { saveBeginCounters } from '@/database/trip-counters';
import { getTripSheet } from '@/database/trip-sheet';
import { deleteTrip } from '@/database/trips';
import { insertAircraftFixture, insertLegFixture } from '../../../../dev/fixtures';
import { renderApp } from '../../../../test/render-app';
import { createUniformCounters, insertFlownTrip } from '../../../../test/trip-store';
import { fillField, pressButton, typeText } from '../../../../test/user-actions';

type Ids = { aircraftId: string; tripId: string };

/** The close screen of a trip with one leg of 1.5 hours, from 1200.0 hours and 900 cycles. */
async function renderCloseTrip(seed?: (transaction: Transaction, ids: Ids) => Promise<unknown>) {
  const app = await renderApp({
    seed: async (transaction) => {
      const aircraftId = await insertAircraftFixture(transaction);
      const ids = { aircraftId, tripId: await insertFlownTrip(transaction, { aircraftId }) };
      await seed?.(transaction, ids);
      return ids;
    },
    getRoutes: ({ tripId }) => [
      { name: 'Trip', params: { tripId } },
      { name: 'CloseTrip', params: { tripId } },
    ],
  });
  return { ...app, readSheet: () => app.read((reader) => getTripSheet(reader, app.seeded.tripId)) };
}

function insertAirborneLeg(transaction: Transaction, { tripId }: Ids) {
  const times = { outMinutes: 1000, offMinutes: 1020, onMinutes: null, inMinutes: null };
  return insertLegFixture(transaction, { tripId, ...times });
}

/** Gives the airborne leg 2.0 hours. */
async function fixAirborneLeg() {
  await pressButton('Fix: Leg 2 has no On time.');
  await fillField('On', '1900');
  await pressButton('Done');
}

async function insertOldOverride(transaction: Transaction, { aircraftId, tripId }: Ids) {
  await saveBeginCounters(transaction, tripId, createUniformCounters(12_123));
  await saveTypedCounters(transaction, aircraftId, createUniformCounters(12_200));
}

it('lands on the closed sheet with a haptic tap', async () => {
  const app = await renderCloseTrip();
  await pressButton('Close trip');

  expect(await screen.findByRole('button', { name: 'Send report' })).toBeVisible();
  expect(app.services.haptics.tapCount).toBe(1);
});

it('closes once on a double tap', async () => {
  const app = await renderCloseTrip();
  const button = await screen.findByRole('button', { name: 'Close trip', disabled: false });
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByRole('button', { name: 'Send report' });

  const events = await app.read((reader) => listCounterEvents(reader, app.seeded.aircraftId, null));
  expect(events.items.map((event) => event.kind)).toEqual(['Close', 'Created']);
});

describe('opened by a double tap in the editor', () => {
  afterEach(() => jest.useRealTimers());

  it('ignores the second tap', async () => {
    const app = await renderCloseTrip();
    await pressButton('Back');
    const editorButton = await screen.findByRole('button', { name: 'Close trip' });
    jest.useFakeTimers();
    fireEvent.press(editorButton);
    await screen.findByLabelText('Airframe hours');
    fireEvent.press(screen.getByRole('button', { name: 'Close trip' }));
    await act(() => jest.advanceTimersByTimeAsync(1000));
    jest.useRealTimers();

    expect((await app.readSheet()).status).toBe('Draft');
  });
});

it('leads back to the trips when it is restored for a deleted trip', async () => {
  await renderCloseTrip((transaction, { tripId }) => deleteTrip(transaction, tripId));
  await pressButton('Back to trips');

  expect(await screen.findByText('No trip sheets yet')).toBeVisible();
});

it('stores no draft when it is left untouched', async () => {
  const app = await renderCloseTrip();
  await screen.findByLabelText('Airframe hours');
  await pressButton('Back');

  expect(await app.read((reader) => listDraftsByKind(reader, 'endValues'))).toEqual([]);
});

it('does not close on a blur or on leaving the screen', async () => {
  const app = await renderCloseTrip();
  await fillField('Airframe hours', '1201.7');
  await pressButton('Back');

  expect((await app.readSheet()).status).toBe('Draft');
});

it('shows a correction as a difference', async () => {
  await renderCloseTrip();
  await typeText('Airframe hours', '1201.7');

  expect(await screen.findByText('Corrected: +0.2 h')).toBeVisible();
});

it('restores a typed value after a restart', async () => {
  const app = await renderCloseTrip();
  await typeText('Airframe hours', '120');
  await app.restart();

  expect(await screen.findByLabelText('Airframe hours')).toHaveDisplayValue('120');
});

it('rejects a value below the begin value with a field error', async () => {
  await renderCloseTrip();
  await typeText('Engine 2 hours', '1199.9');
  await pressButton('Close trip');

  expect(await screen.findByText('Engine 2 hours must be at least 1,200.')).toBeVisible();
});

it('names the blocker when Close trip is pressed', async () => {
  await renderCloseTrip(insertAirborneLeg);
  await pressButton('Close trip');

  expect(await screen.findByText("Can't close yet. Leg 2 has no On time.")).toBeOnTheScreen();
});

it('closes with the hours of a leg that was fixed from this screen', async () => {
  const app = await renderCloseTrip(insertAirborneLeg);
  await fixAirborneLeg();
  await pressButton('Close trip');

  expect((await app.readSheet()).endCounters).toEqual(createUniformCounters(12_035, 902));
});

it('keeps a typed correction as a difference after a leg is fixed', async () => {
  const app = await renderCloseTrip(insertAirborneLeg);
  await fillField('Airframe hours', '1201.7');
  await fixAirborneLeg();
  await pressButton('Close trip');

  const { endCounters } = await app.readSheet();
  expect(endCounters?.map((counter) => counter.hourTenths)).toEqual([12_037, 12_035, 12_035]);
});

it('opens the header fields from the warning of a missing PIC', async () => {
  await renderCloseTrip();
  await pressButton('Review: No PIC is set.');

  expect(await screen.findByRole('button', { name: 'PIC: Choose' })).toBeVisible();
});

it('closes with an open checklist only under that label', async () => {
  const app = await renderCloseTrip((transaction, { aircraftId }) =>
    saveChecklistItem(transaction, aircraftId, { id: 'item', text: 'Covers on' }),
  );
  await pressButton('Close with open checklist');

  expect(await app.readSheet()).toMatchObject({ status: 'Closed', checklist: [{ doneAt: null }] });
});

it('carries a typed APU reading to the aircraft', async () => {
  const apu = { component: 'apu', hourTenths: 5000, cycles: 400 } as const;
  const app = await renderCloseTrip((transaction, { aircraftId }) =>
    saveTypedCounters(transaction, aircraftId, [...createUniformCounters(12_000), apu]),
  );
  await fillField('APU hours', '500.8');
  await pressButton('Close trip');

  expect((await app.readSheet()).aircraftCounters.at(-1)).toEqual({ ...apu, hourTenths: 5008 });
});

it('shows both values before a close that discards hours', async () => {
  await renderCloseTrip(insertOldOverride);
  await pressButton('Close trip');

  expect(await screen.findByLabelText('Airframe: 1,220.0 hours, 900 cycles')).toBeVisible();
  expect(screen.getByLabelText('Airframe: 1,212.3 hours, 900 cycles')).toBeVisible();
});

it('stays a Draft when the discard is cancelled', async () => {
  const app = await renderCloseTrip(insertOldOverride);
  await pressButton('Close trip');
  await pressButton('Cancel');

  expect((await app.readSheet()).status).toBe('Draft');
});

it('replaces the totals when the discard is confirmed', async () => {
  const app = await renderCloseTrip(insertOldOverride);
  await pressButton('Close trip');
  await pressButton('Replace and close');

  expect((await app.readSheet()).aircraftCounters).toEqual(createUniformCounters(12_138, 901));
});
