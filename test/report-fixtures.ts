import type { Transaction } from '@/database/database';
import type { AircraftDetails } from '@/domain/aircraft';
import type { Counter } from '@/domain/counters';
import type { Leg } from '@/domain/leg';
import type { PhotoOwner } from '@/domain/photo';
import { getPhotoPath } from '@/operations/photo-paths';
import { savePhoto } from '@/operations/save-photo';
import {
  closeTripFixture,
  insertAircraftFixture,
  insertLegFixture,
  insertTripFixture,
} from '../dev/fixtures';
import type { TestContext } from './test-services';

export type ClosedTripOptions = {
  aircraft?: Partial<AircraftDetails & { counters: Counter[] }>;
  legs?: Partial<Leg>[];
  /** Adds records while the trip is still a Draft. */
  beforeClose?(
    transaction: Transaction,
    ids: { tripId: string; aircraftId: string },
  ): Promise<unknown>;
};

/** Trip 2027-001 of N482TS, with one leg unless legs is given. */
export async function insertClosedTripFixture(
  transaction: Transaction,
  { aircraft, legs = [{}], beforeClose }: ClosedTripOptions = {},
) {
  const aircraftId = await insertAircraftFixture(transaction, aircraft);
  const tripId = await insertTripFixture(transaction, { aircraftId });
  for (const leg of legs) await insertLegFixture(transaction, { tripId, ...leg });
  await beforeClose?.(transaction, { tripId, aircraftId });
  await closeTripFixture(transaction, tripId);
  return { tripId, aircraftId };
}

/** Stores a 1200 × 1600 photo whose file holds content. Returns the file's path. */
export async function savePhotoFixture(context: TestContext, owner: PhotoOwner, content: string) {
  const { files } = context.services;
  await files.writeText('cache/capture.jpg', content);
  const source = { uri: files.getUri('cache/capture.jpg'), width: 1200, height: 1600 };
  const path = getPhotoPath(context, (await savePhoto(context, owner, source)).id);
  await files.writeText(path, content);
  return path;
}

/** Returns the text of a report's body, with one space in place of each run of tags. */
export function getReportText(html = '') {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/(<[^>]+>|\s)+/g, ' ')
    .trim();
}

/** Returns the contents of the image files that are embedded in a report. */
export function listReportImages(html = '') {
  return [...html.matchAll(/base64,([^"]+)"/g)].map(([, base64 = '']) =>
    Buffer.from(base64, 'base64').toString(),
  );
}
