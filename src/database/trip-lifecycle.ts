import isEqual from 'lodash/isEqual';
import { listOpenEntries } from '@/domain/checklist';
import { listCloseChecks } from '@/domain/close-checks';
import {
  type Counter,
  hasLowerCounter,
  replaceCounters,
  subtractCounters,
} from '@/domain/counters';
import { RuleError } from '@/domain/rule-error';
import {
  calculateFlownCounters,
  calculateProposedEndCounters,
  doesCloseDiscardHours,
  doesReopenDiscardHours,
  type Trip,
  type TripSnapshot,
} from '@/domain/trip';
import { setAircraftCounters } from './aircraft-counters';
import type { Reader, Transaction } from './database';
import { deleteDraft, listDraftsByParent } from './form-drafts';
import { getTripCounters, setTripCounters } from './trip-counters';
import { getTripSheet } from './trip-sheet';
import { getDraftTrip, getTrip } from './trips';

export type CloseRequest = {
  tripId: string;
  /** The ending values that the pilot confirmed. Omitted components take the proposed values. */
  endCounters: Counter[];
  /** The computed values that the pilot saw. The close is refused if they are out of date. */
  expectedFlownCounters?: Counter[];
  isOpenChecklistConfirmed: boolean;
  isDiscardConfirmed: boolean;
};

/** Stores what the trip shows, and carries its ending values forward to the aircraft. */
export async function closeTrip(transaction: Transaction, request: CloseRequest): Promise<void> {
  const { tripId } = request;
  await getDraftTrip(transaction, tripId);
  const sheet = await getTripSheet(transaction, tripId);
  const drafts = await listDraftsByParent(transaction, tripId);
  const endCounters = replaceCounters(calculateProposedEndCounters(sheet), request.endCounters);

  const blocker = listCloseChecks(sheet, drafts).find((check) => check.isBlocking);
  if (blocker) throw new RuleError(blocker.message);
  const flownCounters = calculateFlownCounters(sheet);
  if (!isEqual(flownCounters, request.expectedFlownCounters ?? flownCounters)) {
    throw new RuleError('The trip has changed. Check the ending values again.');
  }
  if (hasLowerCounter(endCounters, sheet.beginCounters)) {
    throw new RuleError('An ending value is lower than its begin value.');
  }
  if (listOpenEntries(sheet.checklist).length > 0 && !request.isOpenChecklistConfirmed) {
    throw new RuleError('The postflight checklist has open items.');
  }
  if (doesCloseDiscardHours(sheet) && !request.isDiscardConfirmed) {
    throw new RuleError("The aircraft's totals differ from this trip's begin values.");
  }

  const { aircraft, picName, sicName, passengerNamesById, checklist, squawks } = sheet;
  const snapshot: TripSnapshot = {
    aircraft,
    picName,
    sicName,
    passengerNamesById,
    checklist,
    squawks,
  };
  await transaction.run(
    'REPLACE INTO trip_snapshots (trip_id, snapshot_json) VALUES (:tripId, :snapshotJson)',
    { tripId, snapshotJson: JSON.stringify(snapshot) },
  );
  await setTripCounters(transaction, tripId, {
    begin: sheet.beginCounters,
    end: endCounters,
    correction: subtractCounters(endCounters, flownCounters),
  });
  await deleteDraft(transaction, { kind: 'endValues', recordId: tripId });
  await setAircraftCounters(transaction, sheet.aircraftId, endCounters, {
    kind: 'Close',
    tripNumber: sheet.tripNumber,
  });
  await transaction.run(
    `UPDATE trips SET status = 'Closed', closed_at = :now, closed_registration = :registration,
       revision = revision + 1,
       close_sequence = 1 + coalesce(
         (SELECT max(close_sequence) FROM trips WHERE aircraft_id = :aircraftId), 0)
     WHERE id = :tripId`,
    {
      tripId,
      aircraftId: sheet.aircraftId,
      registration: aircraft.registration,
      now: transaction.now,
    },
  );
}

/** Returns the aircraft's most recently closed trip, which is the only one that can be reopened. */
function findLatestClosedTrip(
  reader: Reader,
  aircraftId: string,
): Promise<Pick<Trip, 'id' | 'tripNumber'> | null> {
  return reader.getFirst(
    `SELECT id, trip_number AS tripNumber FROM trips
     WHERE aircraft_id = :aircraftId AND close_sequence IS NOT NULL
     ORDER BY close_sequence DESC LIMIT 1`,
    { aircraftId },
  );
}

/** Returns the trip, and refuses one that is not its aircraft's latest closed trip. */
export async function getReopenableTrip(reader: Reader, tripId: string): Promise<Trip> {
  const trip = await getTrip(reader, tripId);
  if (trip.status === 'Draft') throw new RuleError(`Trip ${trip.tripNumber} is already open.`);
  const latestTrip = await findLatestClosedTrip(reader, trip.aircraftId);
  if (latestTrip && latestTrip.id !== tripId) {
    throw new RuleError(
      `Only the aircraft's latest closed trip can be reopened, and that is ${latestTrip.tripNumber}.`,
    );
  }
  return trip;
}

/** Returns the aircraft to the trip's begin values, which the Draft then follows. */
export async function reopenTrip(
  transaction: Transaction,
  { tripId, isDiscardConfirmed }: { tripId: string; isDiscardConfirmed: boolean },
): Promise<void> {
  const trip = await getReopenableTrip(transaction, tripId);
  const counters = await getTripCounters(transaction, trip);
  if (doesReopenDiscardHours(counters) && !isDiscardConfirmed) {
    throw new RuleError("The aircraft's totals changed after this trip was closed.");
  }

  await setAircraftCounters(
    transaction,
    trip.aircraftId,
    replaceCounters(counters.aircraftCounters, counters.beginCounters),
    { kind: 'Reopen', tripNumber: trip.tripNumber },
  );
  await setTripCounters(transaction, tripId, { begin: [], baseline: [], end: [] });
  await transaction.run(
    `UPDATE trips SET status = 'Draft', closed_at = NULL, closed_registration = NULL,
       close_sequence = NULL
     WHERE id = :tripId`,
    { tripId },
  );
}
