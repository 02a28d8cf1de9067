import type { TripSheet } from '@/domain/trip';
import { getPageLayout } from '@/reports/page-layout';
import { listReportPhotos, type ReportOptions } from '@/reports/report-photos';
import { formatTripCsv } from '@/reports/trip-csv';
import { formatTripBody, formatTripSubject } from '@/reports/trip-message';
import { renderTripReport } from '@/reports/trip-report';
import type { Services } from '@/services/services';
import type { AppContext } from './app-context';
import { createExportPath, writeCsvFile } from './export-files';
import type { Outgoing, OutgoingFile } from './outgoing';
import { enqueuePrintJob } from './print-queue';
import { loadReportImages } from './report-images';

const PRINT_TIMEOUT_MS = 30_000;
const PRINT_TIMEOUT_PER_IMAGE_MS = 1000;

export type TripPdf = { file: OutgoingFile; byteCount: number; missingImageCount: number };

function getFileNameParts({ aircraft, tripNumber }: TripSheet): string[] {
  return [aircraft.registration, tripNumber, 'trip sheet'];
}

/** An aborted signal stops the work at the next image, or before the print. */
export async function writeTripPdf(
  context: AppContext,
  sheet: TripSheet,
  options: ReportOptions,
  signal?: AbortSignal,
): Promise<TripPdf> {
  const { files, locale, printer } = context.services;
  const page = getPageLayout(locale.regionCode);
  const photos = listReportPhotos(sheet, options);
  const images = await loadReportImages(context, photos, signal);
  const hasCssMargins = printer.needsCssMargins;
  const html = renderTripReport(sheet, options, { page, hasCssMargins, images });
  const timeoutMs = PRINT_TIMEOUT_MS + images.size * PRINT_TIMEOUT_PER_IMAGE_MS;
  const uri = await enqueuePrintJob(printer, { html, page, timeoutMs, signal });

  const path = createExportPath(context.services, getFileNameParts(sheet), 'pdf');
  await files.importFile(uri, path);
  const byteCount = await files.getByteCount(path);
  if (!byteCount) throw new Error('printToFile wrote an empty file');
  return {
    file: { path, mimeType: 'application/pdf', format: 'PDF' },
    byteCount,
    missingImageCount: photos.length - images.size,
  };
}

export async function writeTripCsv(services: Services, sheet: TripSheet): Promise<OutgoingFile> {
  const file = await writeCsvFile(services, getFileNameParts(sheet), formatTripCsv(sheet));
  return { ...file, format: 'Sheet' };
}

/** files must have been written from sheet, since its revision is recorded as sent. */
export function createTripOutgoing(sheet: TripSheet, files: OutgoingFile[]): Outgoing {
  const formats = files.flatMap(({ format }) => format ?? []);
  return {
    subject: formatTripSubject(sheet),
    body: formatTripBody(sheet),
    files,
    records: [{ tripId: sheet.id, revision: sheet.revision, formats }],
  };
}
