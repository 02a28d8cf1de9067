import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { describeError } from '@/domain/rule-error';
import { formatCount } from '@/domain/text';
import type { TripPdf } from '@/operations/trip-export';

/** Shows a failure to make the PDF, or the photos that it lacks. */
export function PdfStatusBanner({ query }: { query: UseQueryResult<TripPdf> }): ReactNode {
  if (query.isError && !query.isFetching) {
    return (
      <Banner
        tone="danger"
        title="Couldn't make the PDF"
        message={describeError(query.error, 'Try again, or send the spreadsheet.')}
        action={{ label: 'Try again', onPress: () => void query.refetch() }}
      />
    );
  }
  if (!query.data?.missingImageCount) return null;
  return (
    <Banner
      tone="warning"
      title={`${formatCount(query.data.missingImageCount, 'photo')} missing from this device`}
      message="The PDF marks each one as missing. You can still send it."
    />
  );
}
