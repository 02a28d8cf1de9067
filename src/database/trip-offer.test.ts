import { insertPilotFixture } from '../../dev/fixtures';
import { openTripStore, type TripStore } from '../../test/trip-store';
import { setLibraryEntryArchived } from './library';
import { updateSettings } from './settings';
import { getNextTripNumber } from './trip-numbers';
import { getNewTripOffer } from './trip-offer';
import { deleteTrip } from './trips';

let store: TripStore;
let tripId: string;

beforeEach(async () => {
  store = await openTripStore();
  tripId = await store.insertDraft();
});

describe('the next trip number', () => {
  function readNextNumber(now = store.services.clock.now) {
    return store.read((reader) => getNextTripNumber(reader, now));
  }

  it('is not that of a deleted trip', async () => {
    await store.write((transaction) => deleteTrip(transaction, tripId));

    expect(await readNextNumber()).toBe('2027-002');
  });

  it('continues from a higher typed number', async () => {
    await store.insertDraft(90, { tripNumber: '2027-040' });

    expect(await readNextNumber()).toBe('2027-041');
  });

  it('starts again in a new year', async () => {
    expect(await readNextNumber(Date.parse('2028-02-01T12:00Z'))).toBe('2028-001');
  });
});

describe('the offer for a new trip', () => {
  function readOffer() {
    return store.read((reader) => getNewTripOffer(reader, store.services.clock.now));
  }

  function insertOwnPilot() {
    return store.write(async (transaction) => {
      const ownPilotId = await insertPilotFixture(transaction, 'Alex Moran');
      await updateSettings(transaction, { ownPilotId });
      return ownPilotId;
    });
  }

  it('omits an archived aircraft', async () => {
    await store.write((transaction) =>
      setLibraryEntryArchived(transaction, 'aircraft', store.aircraftId, true),
    );

    expect((await readOffer()).aircraftId).toBeNull();
  });

  it('has the own pilot as PIC when the last trip had none', async () => {
    const ownPilotId = await insertOwnPilot();

    expect((await readOffer()).picId).toBe(ownPilotId);
  });

  it('does not seat the own pilot twice', async () => {
    const ownPilotId = await insertOwnPilot();
    await store.insertDraft(90, { sicId: ownPilotId });

    expect(await readOffer()).toMatchObject({ picId: null, sicId: ownPilotId });
  });
});
