import type { Instant } from '@/domain/dates';
import type { TripHeaderOffer } from '@/domain/trip-form';
import type { Reader } from './database';
import { findPilot } from './people';
import { getSettings } from './settings';
import { getNextTripNumber } from './trip-numbers';

type LastHeader = Omit<TripHeaderOffer, 'tripNumber'>;

/** An archived aircraft or pilot is null in the result. */
function findLastHeader(reader: Reader): Promise<LastHeader | null> {
  return reader.getFirst(
    `SELECT (SELECT id FROM aircraft WHERE id = aircraft_id AND NOT is_archived) AS aircraftId,
       (SELECT id FROM pilots WHERE id = pic_id AND NOT is_archived) AS picId,
       (SELECT id FROM pilots WHERE id = sic_id AND NOT is_archived) AS sicId, client
     FROM trips ORDER BY sequence DESC LIMIT 1`,
  );
}

async function findOnlyAircraftId(reader: Reader): Promise<string | null> {
  const [first, second] = await reader.getAll<{ id: string }>(
    'SELECT id FROM aircraft WHERE is_archived = 0 LIMIT 2',
  );
  return first && !second ? first.id : null;
}

/** Offers the last trip's aircraft, crew and client. The own pilot takes a seat that is free. */
export async function getNewTripOffer(reader: Reader, now: Instant): Promise<TripHeaderOffer> {
  const lastHeader = await findLastHeader(reader);
  const offer = {
    tripNumber: await getNextTripNumber(reader, now),
    aircraftId: lastHeader?.aircraftId ?? (await findOnlyAircraftId(reader)),
    picId: lastHeader?.picId ?? null,
    sicId: lastHeader?.sicId ?? null,
    client: lastHeader?.client ?? null,
  };
  const ownPilot = await findPilot(reader, (await getSettings(reader)).ownPilotId);
  if (!ownPilot || ownPilot.isArchived || [offer.picId, offer.sicId].includes(ownPilot.id)) {
    return offer;
  }
  const seat = ownPilot.role === 'SIC' ? 'sicId' : 'picId';
  return { ...offer, [seat]: offer[seat] ?? ownPilot.id };
}
