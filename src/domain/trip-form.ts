import * as yup from 'yup';
import { createOptionalTextSchema, createRequiredTextSchema, TEXT_LIMITS } from './field-schemas';
import type { TripHeader } from './trip';

/** A trip's header, or the one that is offered for a new trip, which may lack an aircraft. */
export type TripHeaderOffer = Omit<TripHeader, 'id' | 'aircraftId'> & { aircraftId: string | null };

export type TripFormValues = {
  tripNumber: string;
  /** The number that the form opened with. It tells a generated tripNumber from a typed one. */
  initialTripNumber: string;
  aircraftId: string | null;
  picId: string | null;
  sicId: string | null;
  client: string;
};

export const tripSchema: yup.ObjectSchema<Omit<TripHeader, 'id'>> = yup.object({
  tripNumber: createRequiredTextSchema('Trip number', TEXT_LIMITS.code),
  aircraftId: yup.string().required('Choose an aircraft.'),
  picId: yup.string().defined().nullable(),
  sicId: yup.string().defined().nullable(),
  client: createOptionalTextSchema('Client', TEXT_LIMITS.name),
});

export function getTripFormValues(header: TripHeaderOffer): TripFormValues {
  const { tripNumber, aircraftId, picId, sicId, client } = header;
  return {
    tripNumber,
    initialTripNumber: tripNumber,
    aircraftId,
    picId,
    sicId,
    client: client ?? '',
  };
}

/** Omits a generated number from a restored draft, since another trip may have taken it. */
export function omitGeneratedNumber(draftValues: Partial<TripFormValues>): Partial<TripFormValues> {
  const { tripNumber, initialTripNumber, ...otherValues } = draftValues;
  return tripNumber === initialTripNumber ? otherValues : { ...otherValues, tripNumber };
}

/** Seats pilotId, and empties the other seat if the same pilot was in it. */
export function assignSeat(
  crew: Pick<TripFormValues, 'picId' | 'sicId'>,
  seat: 'picId' | 'sicId',
  pilotId: string | null,
): Pick<TripFormValues, 'picId' | 'sicId'> {
  return {
    picId: crew.picId === pilotId ? null : crew.picId,
    sicId: crew.sicId === pilotId ? null : crew.sicId,
    [seat]: pilotId,
  };
}
