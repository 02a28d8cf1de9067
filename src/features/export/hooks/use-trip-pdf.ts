import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { TripSheet } from '@/domain/trip';
import { recordError } from '@/operations/crash-log';
import type { OutgoingFile } from '@/operations/outgoing';
import { type TripPdf, writeTripPdf } from '@/operations/trip-export';
import { useAppContext } from '@/providers/app-context';
import type { ReportOptions } from '@/reports/report-photos';

type TripPdfState = {
  query: UseQueryResult<TripPdf>;
  /** Waits for the PDF that is being made, or makes it again after a failure. */
  getPdfFile(): Promise<OutgoingFile>;
};

/** Makes the PDF in the background, so that its size is known and a send does not wait. */
export function useTripPdf(
  sheet: TripSheet,
  options: ReportOptions,
  isEnabled: boolean,
): TripPdfState {
  const context = useAppContext();
  const client = useQueryClient();
  // A send changes these fields, and the report shows none of them.
  const { status, sentRevision, shareEvents, ...content } = sheet;
  const pdfQuery = queryOptions({
    queryKey: ['tripPdf', content, options],
    queryFn: ({ signal }) =>
      writeTripPdf(context, sheet, options, signal).catch(async (error: unknown) => {
        if (!signal.aborted) await recordError(context, error);
        throw error;
      }),
    gcTime: 0,
  });

  async function getPdfFile(): Promise<OutgoingFile> {
    const { file } = await client.fetchQuery(pdfQuery);
    if ((await context.services.files.getByteCount(file.path)) !== null) return file;
    // The system empties the cache directory when storage is low.
    return (await client.fetchQuery({ ...pdfQuery, staleTime: 0 })).file;
  }

  return { query: useQuery({ ...pdfQuery, enabled: isEnabled }), getPdfFile };
}
