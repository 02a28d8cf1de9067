import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatCount } from '@/domain/text';
import type { TripSheet } from '@/domain/trip';
import { getReceiptLabels, type ReportOptions } from '@/reports/report-photos';

type Props = { sheet: TripSheet; options: ReportOptions; onChange(options: ReportOptions): void };

/** A switch for each optional part of the PDF that the trip has. */
export function ReportOptionRows({ sheet, options, onChange }: Props): ReactNode {
  const receiptCount = getReceiptLabels(sheet.expenses).size;
  const entryCount = uniqBy(sheet.trendReadings, 'entryId').length;
  return (
    <ListGroup>
      {receiptCount > 0 && (
        <SwitchRow
          icon="receipt-outline"
          title="Receipt images"
          subtitle={formatCount(receiptCount, 'receipt')}
          value={options.includesReceipts}
          onChange={(includesReceipts) => onChange({ ...options, includesReceipts })}
        />
      )}
      {entryCount > 0 && (
        <SwitchRow
          icon="pulse-outline"
          title="Trend section"
          subtitle={formatCount(entryCount, 'reading')}
          value={options.includesTrend}
          onChange={(includesTrend) => onChange({ ...options, includesTrend })}
        />
      )}
    </ListGroup>
  );
}
