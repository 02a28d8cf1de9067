import { getTripSheet } from '@/database/trip-sheet';
import {
  closeTripFixture,
  insertAircraftFixture,
  insertExpenseFixture,
  insertLegFixture,
  insertSquawkFixture,
  insertTripFixture,
} from '../../dev/fixtures';
import {
  getReportText,
  insertClosedTripFixture,
  listReportImages,
  savePhotoFixture,
} from '../../test/report-fixtures';
import { openTestContext, type TestContext } from '../../test/test-services';
import { deleteOldExports } from './export-files';
import { createTripOutgoing, writeTripCsv, writeTripPdf } from './trip-export';

const OPTIONS = { includesReceipts: true, includesTrend: false };
const HOUR_MS = 3_600_000;

/** Each element of receipts is one expense, as the contents of its pages. */
async function createTrip(receipts: string[][] = []) {
  const context = await openTestContext();
  const { database } = context;
  const { tripId } = await database.write((transaction) => insertClosedTripFixture(transaction));
  const paths = [];
  for (const pages of receipts) {
    const id = await database.write((transaction) => insertExpenseFixture(transaction, { tripId }));
    for (const page of pages)
      paths.push(await savePhotoFixture(context, { kind: 'expense', id }, page));
  }
  const sheet = await database.read((reader) => getTripSheet(reader, tripId));
  return { context, services: context.services, sheet, paths };
}

function getPrintedHtml({ services }: TestContext) {
  return services.printer.jobs.at(-1)?.html ?? '';
}

describe('photos', () => {
  test('captions each receipt page with the number of its expense row', async () => {
    const { context, sheet } = await createTrip([['a'], [], ['b', 'c']]);
    await writeTripPdf(context, sheet, OPTIONS);

    expect(getReportText(getPrintedHtml(context))).toMatch(
      /R1 Jan 8.* – Jan 8.* R2 Jan 8.*R1 · Fuel 1,486.20 USD.*R2 · Fuel · Page 1 of 2.*Page 2 of 2/,
    );
  });

  test('keeps the squawk photos when receipt images are off', async () => {
    const context = await openTestContext();
    const ids = await context.database.write(async (transaction) => {
      const aircraftId = await insertAircraftFixture(transaction);
      const tripId = await insertTripFixture(transaction, { aircraftId });
      await insertLegFixture(transaction, { tripId });
      const expenseId = await insertExpenseFixture(transaction, { tripId });
      const squawkId = await insertSquawkFixture(transaction, { tripId, aircraftId });
      return { tripId, expenseId, squawkId };
    });
    await savePhotoFixture(context, { kind: 'expense', id: ids.expenseId }, 'receipt');
    await savePhotoFixture(context, { kind: 'squawk', id: ids.squawkId }, 'squawk');
    const sheet = await context.database.write(async (transaction) => {
      await closeTripFixture(transaction, ids.tripId);
      return getTripSheet(transaction, ids.tripId);
    });

    await writeTripPdf(context, sheet, { ...OPTIONS, includesReceipts: false });

    expect(listReportImages(getPrintedHtml(context))).toEqual(['squawk']);
  });

  test('marks a missing file and prints the rest', async () => {
    const { context, services, sheet, paths } = await createTrip([['a'], ['b']]);
    await services.files.deleteFile(paths[0] ?? '');

    const { missingImageCount } = await writeTripPdf(context, sheet, OPTIONS);

    expect(missingImageCount).toBe(1);
    expect(getPrintedHtml(context)).toContain('Image missing');
    expect(listReportImages(getPrintedHtml(context))).toEqual(['b']);
  });

  test('keeps the HTML of 100 receipts of 400 KB under 16 MB', async () => {
    const { context, services, sheet } = await createTrip(Array(100).fill(['x'.repeat(400_000)]));
    services.imageProcessor.createJpeg = async (source, { maxEdgePixels }) => {
      await services.files.writeText('cache/copy.jpg', 'x'.repeat(250 * maxEdgePixels));
      return { ...source, uri: services.files.getUri('cache/copy.jpg') };
    };

    await writeTripPdf(context, sheet, OPTIONS);

    expect(listReportImages(getPrintedHtml(context))).toHaveLength(100);
    expect(getPrintedHtml(context).length).toBeLessThan(16_000_000);
  });
});

describe('printing', () => {
  afterEach(() => jest.useRealTimers());

  test('uses A4 in France', async () => {
    const { context, services, sheet } = await createTrip();
    services.locale.regionCode = 'FR';
    await writeTripPdf(context, sheet, OPTIONS);

    expect(services.printer.jobs[0]?.page).toMatchObject({ width: 595, height: 842 });
  });

  test('rejects after 30 s when the printer hangs', async () => {
    const { context, services, sheet } = await createTrip();
    jest.useFakeTimers();
    services.printer.responses = ['hang'];

    const result = writeTripPdf(context, sheet, OPTIONS).catch(String);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await result).toBe('Error: printToFile timed out after 30000 ms');
  });

  test('starts a second job only when the first has ended', async () => {
    const { context, services, sheet } = await createTrip();
    jest.useFakeTimers();
    services.printer.responses = ['hang'];

    void Promise.allSettled([1, 2].map(() => writeTripPdf(context, sheet, OPTIONS)));
    await jest.advanceTimersByTimeAsync(29_999);
    const earlyJobCount = services.printer.jobs.length;
    await jest.advanceTimersByTimeAsync(1);

    expect([earlyJobCount, services.printer.jobs.length]).toEqual([1, 2]);
  });
});

describe('files and message', () => {
  test('keeps a path in the trip number out of the file name', async () => {
    const { services, sheet } = await createTrip();
    const { path } = await writeTripCsv(services, { ...sheet, tripNumber: '../../Zürich/7' });

    expect(path).toMatch(/^cache\/exports\/[^/]+\/N482TS-Zurich-7-trip-sheet\.csv$/);
  });

  test('summarizes the trip in the subject and body', async () => {
    const { sheet } = await createTrip([[]]);

    expect(createTripOutgoing(sheet, [])).toMatchObject({
      subject: 'Trip sheet: N482TS trip 2027-001, Jan 8, 2027',
      body:
        'The trip sheet for N482TS trip 2027-001, Jan 8, 2027 is attached.\n\n' +
        'Route: KTEB → KASE\nFlight time: 1.5 h, 1 leg\nExpenses: $1,486.20\n',
    });
  });

  test('deletes only the exports that are over a day old', async () => {
    const { services, sheet } = await createTrip();
    await writeTripCsv(services, sheet);
    services.clock.now += 2 * HOUR_MS;
    const recentFile = await writeTripCsv(services, sheet);
    services.clock.now += 23 * HOUR_MS;

    await deleteOldExports(services);

    expect(services.files.listPaths('cache/exports')).toEqual([recentFile.path]);
  });
});
