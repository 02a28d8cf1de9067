import { listCloseChecks } from '@/domain/close-checks';
import { describeOverride } from '@/domain/counter-differences';
import type { FormKind } from '@/domain/form-draft';
import { calculateProposedEndCounters } from '@/domain/trip';
import { insertAircraftFixture, insertLegFixture, insertTripFixture } from '../../dev/fixtures';
import { createUniformCounters, openTripStore, type TripStore } from '../../test/trip-store';
import { getAircraft, saveAircraftDetails } from './aircraft';
import { saveChecklistItem } from './checklists';
import { listDraftsByParent, saveDraft } from './form-drafts';
import { recordSend } from './share-events';
import { resetBeginCounters, saveBeginCounters } from './trip-counters';
import { type CloseRequest, closeTrip, reopenTrip } from './trip-lifecycle';
import { deleteTrip } from './trips';

let store: TripStore;
let tripId: string;

beforeEach(async () => {
  store = await openTripStore();
  tripId = await store.insertDraft(90);
});

function closeUnconfirmed(overrides: Partial<CloseRequest> = {}) {
  const request = { endCounters: [], isOpenChecklistConfirmed: false, isDiscardConfirmed: false };
  return store.write((transaction) => closeTrip(transaction, { tripId, ...request, ...overrides }));
}

function runReopen(isDiscardConfirmed = false) {
  return store.write((transaction) => reopenTrip(transaction, { tripId, isDiscardConfirmed }));
}

function overrideBeginHours(hourTenths: number) {
  return store.write((transaction) =>
    saveBeginCounters(transaction, tripId, createUniformCounters(hourTenths)),
  );
}

function insertFormDraft(kind: FormKind, recordId: string) {
  return store.write((transaction) =>
    saveDraft(transaction, { kind, recordId, parentId: tripId, title: 'KASE → KVNY' }, {}),
  );
}

function markSent(id: string) {
  return store.write((transaction) =>
    recordSend(transaction, { tripId: id, revision: 1, formats: ['PDF'], channel: 'Email' }),
  );
}

describe('begin values', () => {
  it('follow the aircraft: two Drafts from 1200.0 closing 1.5 h and 2.0 h give 1203.5', async () => {
    const secondTripId = await store.insertDraft(120);
    await store.closeTrip(tripId);
    await store.closeTrip(secondTripId);

    expect(await store.getAirframe()).toMatchObject({ hourTenths: 12_035, cycles: 902 });
  });

  it('stay as overridden when the aircraft changes', async () => {
    await overrideBeginHours(12_123);
    await store.editAircraftHours(12_050);

    expect((await store.getSheet(tripId)).beginCounters[0]?.hourTenths).toBe(12_123);
  });

  it('describe an override as its difference', async () => {
    await overrideBeginHours(12_123);

    expect(describeOverride(await store.getSheet(tripId))).toBe('Overridden: +12.3 h');
  });

  it('are not overridden by values equal to those of the aircraft', async () => {
    await overrideBeginHours(12_000);

    expect(describeOverride(await store.getSheet(tripId))).toBeNull();
  });

  it('follow the aircraft again after a reset', async () => {
    await overrideBeginHours(12_123);
    await store.write((transaction) => resetBeginCounters(transaction, tripId));
    await store.editAircraftHours(12_050);

    expect((await store.getSheet(tripId)).beginCounters[0]?.hourTenths).toBe(12_050);
  });
});

describe('closeTrip', () => {
  it('adds landings to the airframe and engine cycles to each engine', async () => {
    await store.write((transaction) =>
      insertLegFixture(transaction, { tripId, landings: 3, engineCycles: 0 }),
    );
    await closeUnconfirmed();

    expect((await store.getSheet(tripId)).aircraftCounters).toEqual([
      { component: 'airframe', hourTenths: 12_030, cycles: 904 },
      { component: 'engine1', hourTenths: 12_030, cycles: 901 },
      { component: 'engine2', hourTenths: 12_030, cycles: 901 },
    ]);
  });

  it('carries a typed APU reading forward', async () => {
    const counters = [
      ...createUniformCounters(12_000),
      { component: 'apu' as const, hourTenths: 5000, cycles: 400 },
    ];
    const aircraftId = await store.write((transaction) =>
      insertAircraftFixture(transaction, { counters }),
    );
    tripId = await store.insertDraft(90, { aircraftId });
    await closeUnconfirmed({ endCounters: [{ component: 'apu', hourTenths: 5008, cycles: 402 }] });

    expect((await store.getSheet(tripId)).aircraftCounters.at(-1)).toEqual({
      component: 'apu',
      hourTenths: 5008,
      cycles: 402,
    });
  });

  it('rejects a trip without legs', async () => {
    tripId = await store.write((transaction) =>
      insertTripFixture(transaction, { aircraftId: store.aircraftId }),
    );

    await expect(closeUnconfirmed()).rejects.toThrow('The trip has no legs.');
  });

  it('rejects a leg without an On time', async () => {
    await store.write((transaction) =>
      insertLegFixture(transaction, { tripId, onMinutes: null, inMinutes: null }),
    );

    await expect(closeUnconfirmed()).rejects.toThrow('Leg 2 has no On time.');
  });

  it.each(['leg', 'beginValues', 'trip'] as const)(
    'rejects an unfinished %s form',
    async (kind) => {
      await insertFormDraft(kind, 'draft');

      await expect(closeUnconfirmed()).rejects.toThrow('Unfinished: KASE → KVNY');
    },
  );

  it('only warns of a missing PIC, airport, Out or In', async () => {
    await store.write((transaction) =>
      insertLegFixture(transaction, {
        tripId,
        date: '2027-01-09',
        toAirport: null,
        outMinutes: null,
        inMinutes: null,
      }),
    );

    expect(listCloseChecks(await store.getSheet(tripId), [])).toMatchObject([
      { isBlocking: false, message: 'Leg 2 has no Out or In time, so its block time stays blank.' },
      { isBlocking: false, message: 'Leg 2 has no To airport.' },
      { isBlocking: false, message: 'No PIC is set.' },
    ]);
  });

  it('rejects an ending value below its begin value', async () => {
    await expect(closeUnconfirmed({ endCounters: createUniformCounters(11_999) })).rejects.toThrow(
      'lower than its begin value',
    );
  });

  it('rejects ending values that were computed from other legs', async () => {
    await expect(
      closeUnconfirmed({ expectedFlownCounters: createUniformCounters(12_010, 901) }),
    ).rejects.toThrow('The trip has changed.');
  });

  it('needs a confirmation for an open checklist', async () => {
    await store.write((transaction) =>
      saveChecklistItem(transaction, store.aircraftId, { id: 'item', text: 'Covers on' }),
    );

    await expect(closeUnconfirmed()).rejects.toThrow('open items');
  });

  it('needs no confirmation for a current override', async () => {
    await overrideBeginHours(12_123);
    await closeUnconfirmed();

    expect((await store.getAirframe()).hourTenths).toBe(12_138);
  });

  it('needs a confirmation for an override that predates another close', async () => {
    await overrideBeginHours(12_123);
    await store.closeTrip(await store.insertDraft(120));

    await expect(closeUnconfirmed()).rejects.toThrow("The aircraft's totals differ");
  });

  it('needs a confirmation for an override below the totals of the aircraft', async () => {
    await overrideBeginHours(11_900);

    await expect(closeUnconfirmed()).rejects.toThrow("The aircraft's totals differ");
  });

  it('rejects a second close', async () => {
    await closeUnconfirmed();

    await expect(closeUnconfirmed()).rejects.toThrow('is closed');
  });

  it('removes the draft of the ending values', async () => {
    await insertFormDraft('endValues', tripId);
    await closeUnconfirmed();

    expect(await store.read((reader) => listDraftsByParent(reader, tripId))).toEqual([]);
  });
});

describe('reopenTrip', () => {
  it('returns the aircraft to the begin values', async () => {
    await store.closeTrip(tripId);
    await runReopen();

    expect(await store.getAirframe()).toMatchObject({ hourTenths: 12_000, cycles: 900 });
  });

  it('rejects a trip that a later Sent trip follows', async () => {
    await store.closeTrip(tripId);
    const laterTripId = await store.insertDraft();
    await store.closeTrip(laterTripId);
    await markSent(laterTripId);

    await expect(runReopen(true)).rejects.toThrow('and that is 2027-002');
  });

  it('makes a Sent trip a Draft that keeps its share events', async () => {
    await store.closeTrip(tripId);
    await markSent(tripId);
    await runReopen();

    expect(await store.getSheet(tripId)).toMatchObject({
      status: 'Draft',
      shareEvents: [{ format: 'PDF' }],
    });
  });

  it('keeps the operator of the trip', async () => {
    await store.closeTrip(tripId);
    await store.write(async (transaction) => {
      const aircraft = await getAircraft(transaction, store.aircraftId);
      await saveAircraftDetails(transaction, aircraft.id, { ...aircraft, operator: 'Summit Jets' });
    });
    await runReopen();

    expect((await store.getSheet(tripId)).aircraft.operator).toBe('Northfield Aviation');
  });

  it('keeps a correction as a difference when a leg is added', async () => {
    await closeUnconfirmed({ endCounters: createUniformCounters(12_017, 901) });
    await runReopen();
    await store.write((transaction) => insertLegFixture(transaction, { tripId }));

    expect(calculateProposedEndCounters(await store.getSheet(tripId))[0]?.hourTenths).toBe(12_032);
  });

  it('needs a confirmation after a manual edit of the totals', async () => {
    await store.closeTrip(tripId);
    await store.editAircraftHours(12_100);

    await expect(runReopen()).rejects.toThrow("The aircraft's totals changed");
  });

  it('needs a confirmation after a later trip was deleted', async () => {
    await store.closeTrip(tripId);
    const laterTripId = await store.insertDraft();
    await store.closeTrip(laterTripId);
    await store.write((transaction) => deleteTrip(transaction, laterTripId));

    await expect(runReopen()).rejects.toThrow("The aircraft's totals changed");
  });
});
