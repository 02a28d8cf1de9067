import type { Transaction } from '@/database/database';
import { listLegs } from '@/database/legs';
import type { Leg } from '@/domain/leg';
import { insertAircraftFixture, insertLegFixture, insertTripFixture } from '../dev/fixtures';
import { renderApp } from './render-app';
import type { TestServices } from './test-services';

type Options = {
  configure?(services: TestServices): void;
  /** Changes to the leg fixture, one per leg. Their ids are "leg-1", "leg-2" and so on. */
  legs?: Partial<Leg>[];
  /** Opens the editor of this leg above the Trip screen. An unknown id is a new leg. */
  editedLegId?: string;
  /** Runs after the legs are written. */
  seed?(transaction: Transaction, tripId: string): Promise<unknown>;
};

/** Launches the app on the Trip screen of a Draft. */
export async function renderTripWithLegs(options: Options = {}) {
  const { configure, legs = [], editedLegId, seed } = options;
  const app = await renderApp({
    configure,
    seed: async (transaction) => {
      const aircraftId = await insertAircraftFixture(transaction);
      const tripId = await insertTripFixture(transaction, { aircraftId });
      for (const [index, leg] of legs.entries()) {
        await insertLegFixture(transaction, { id: `leg-${index + 1}`, tripId, ...leg });
      }
      await seed?.(transaction, tripId);
      return tripId;
    },
    getRoutes: (tripId) => [
      { name: 'Trip', params: { tripId } },
      ...(editedLegId
        ? [{ name: 'LegEditor', params: { tripId, legId: editedLegId } } as const]
        : []),
    ],
  });
  return { ...app, readLegs: () => app.read((reader) => listLegs(reader, app.seeded)) };
}
