import type { Page } from '@playwright/test';
import { writeRecords } from './preview';

/** A closed trip of one leg with one fuel receipt. */
export async function insertShortTrip(page: Page) {
  const { tripId, expenseId } = await writeRecords(page, async (transaction, fixtures) => {
    const tripId = await fixtures.insertTripFixture(transaction, {
      aircraftId: await fixtures.insertAircraftFixture(transaction, { registration: 'N77AB' }),
      picId: await fixtures.insertPilotFixture(transaction, 'Inés Carreño'),
      tripNumber: '2027-010',
    });
    await fixtures.insertLegFixture(transaction, { tripId });
    const vendor = '<b>Jet & Co</b>';
    const expenseId = await fixtures.insertExpenseFixture(transaction, { tripId, vendor });
    await fixtures.closeTripFixture(transaction, tripId);
    return { tripId, expenseId };
  });
  await page.evaluate(async (id) => {
    const image = await preview.loadSampleImage('fuel');
    await preview.savePhoto(await preview.openContext(), { kind: 'expense', id }, image);
  }, expenseId);
  return tripId;
}

/** Lands and closes the sample trip that is airborne, which has every section of a report. */
export function closeSampleTrip(page: Page) {
  return writeRecords(page, async (transaction, fixtures) => {
    const { id } = await transaction.getOne<{ id: string }>(
      "SELECT id FROM trips WHERE status = 'Draft'",
    );
    await transaction.run(
      `UPDATE legs SET on_minutes = off_minutes + 285, in_minutes = off_minutes + 292
       WHERE trip_id = :id AND on_minutes IS NULL`,
      { id },
    );
    await fixtures.closeTripFixture(transaction, id);
    return id;
  });
}

/** A closed turboprop trip with 30 legs, 100 receipts in three currencies, and long texts. */
export async function insertLongTrip(page: Page) {
  const ids = await writeRecords(page, async (transaction, fixtures) => {
    const sentence = 'Held short for de-icing, then rerouted around weather over the ridge. ';
    const aircraftId = await fixtures.insertAircraftFixture(transaction, {
      registration: 'N130LM',
      type: 'Lockheed Martin LM-100J Super Hercules',
      operator: 'Transcontinental Executive Aviation Management and Charter Services',
      engineCount: 4,
      engineKind: 'Turboprop',
    });
    const tripId = await fixtures.insertTripFixture(transaction, {
      aircraftId,
      tripNumber: '2027-030',
      client: '羽田 Holdings',
      picId: await fixtures.insertPilotFixture(transaction, 'Inés Carreño'),
      sicId: await fixtures.insertPilotFixture(transaction, 'Maximilian Featherstonehaugh-Okonkwo'),
    });
    const passengerIds = [];
    for (const name of ['山田 太郎', 'Zoë Müller', 'Tom Reyes', 'Dana Whitlock']) {
      passengerIds.push(await fixtures.insertPassengerFixture(transaction, name));
    }
    const airports = ['KMMU', 'EGGW', 'LFPB', 'OMDW', 'RJTT', 'PANC'];
    const remarks = [`${sentence.repeat(56)}End of remarks.`, 'W'.repeat(400), sentence.repeat(3)];
    for (let index = 0; index < 30; index += 1) {
      const legId = await fixtures.insertLegFixture(transaction, {
        tripId,
        date: `2026-12-${String(index + 1).padStart(2, '0')}`,
        fromAirport: airports[index % 6],
        toAirport: airports[(index + 1) % 6],
        outMinutes: 1320,
        offMinutes: 1332,
        onMinutes: 1732,
        inMinutes: 1740,
        fuelUplift: { quantityTenths: 123_455, unit: index % 2 === 0 ? 'gal' : 'L' },
        fuelRemaining: { quantityTenths: 182_000, unit: 'lb' },
        passengerIds: passengerIds.slice(index % 5),
        remarks: remarks[index] ?? null,
        landings: index === 4 ? 3 : 1,
        operationKind: index % 5 === 4 ? 'Positioning' : 'Part 135',
        oilAddedTenths: index % 10 === 0 ? [10, null, 5, null] : [],
      });
      const takenAt = Date.UTC(2026, 11, index + 1, 23, 30);
      const reading = {
        legId,
        takenAt,
        n1Tenths: null,
        n2Tenths: null,
        torqueFootPoundTenths: 21_500,
        npTenths: 17_000,
        ngTenths: 984,
      };
      if (index < 3) {
        await fixtures.insertTrendEntryFixture(transaction, tripId, Array(4).fill(reading));
      }
    }
    const expenseIds = [];
    for (let index = 0; index < 100; index += 1) {
      const longVendor = 'Universal Aviation International Ground Handling and Dispatch Services';
      expenseIds.push(
        await fixtures.insertExpenseFixture(transaction, {
          tripId,
          date: `2026-12-${String(1 + Math.floor(index * 0.3)).padStart(2, '0')}`,
          typeId: ['fuel', 'hotel', 'ground-transport', 'handling'][index % 4],
          paymentTypeId: index % 4 === 1 ? 'personal-card' : 'company-card',
          currency: ['USD', 'EUR', 'JPY'][index % 3],
          amountMinorUnits: [12_345_678, 8600, 150_000][index % 3],
          vendor:
            index % 17 === 0 ? longVendor : ['Harbor Inn', 'Chez Inés', '羽田 空港'][index % 3],
          note: index % 25 === 3 ? sentence.repeat(4) : null,
        }),
      );
    }
    const squawkId = await fixtures.insertSquawkFixture(transaction, {
      aircraftId,
      tripId,
      severity: 'Grounding',
      description: 'Hydraulic fluid seen on the left main gear strut after shutdown. '.repeat(8),
    });
    return { tripId, expenseIds, squawkId };
  });
  await addCameraPhotos(page, 'expense', ids.expenseIds);
  await addCameraPhotos(page, 'squawk', [ids.squawkId]);
  await page.evaluate(async (tripId) => {
    const { database } = await preview.openContext();
    await database.write((transaction) => preview.fixtures.closeTripFixture(transaction, tripId));
  }, ids.tripId);
  return ids.tripId;
}

/** Gives each owner a 1600 px photo with sensor noise, which is as large as a camera's. */
function addCameraPhotos(page: Page, kind: 'expense' | 'squawk', ownerIds: string[]) {
  return page.evaluate(
    async ([kind, ownerIds]) => {
      const context = await preview.openContext();
      const { uri } = await preview.loadSampleImage('hotel');
      const [width, height] = [1108, 1600];
      const canvas = new OffscreenCanvas(width, height);
      const graphics = canvas.getContext('2d')!;
      const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
      graphics.drawImage(bitmap, 0, 0, width, height);
      const pixels = graphics.getImageData(0, 0, width, height);
      pixels.data.forEach((value, index) => {
        if (index % 4 < 3) pixels.data[index] = value - Math.random() * 36;
      });
      graphics.font = 'bold 90px sans-serif';
      for (const [index, id] of ownerIds.entries()) {
        graphics.putImageData(pixels, 0, 0);
        graphics.fillText(`${kind} ${index + 1}`, 40, 1540);
        const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
        const image = { uri: URL.createObjectURL(blob), width, height };
        await preview.savePhoto(context, { kind, id }, image);
      }
    },
    [kind, ownerIds] as const,
  );
}
