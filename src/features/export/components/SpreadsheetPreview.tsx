import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { formatCount } from '@/domain/text';
import type { TripSheet } from '@/domain/trip';
import { formatTripCsv } from '@/reports/trip-csv';
import { formatFileSize } from '../file-size';
import { PreviewPanel } from './PreviewPanel';

export function SpreadsheetPreview({ sheet }: { sheet: TripSheet }): ReactNode {
  const { legs, expenses } = sheet;
  const byteCount = new TextEncoder().encode(formatTripCsv(sheet)).length;
  return (
    <PreviewPanel caption={<AppText color="muted">{formatFileSize(byteCount)} · CSV</AppText>}>
      <IconTile icon="grid-outline" tone="success" size={76} />
      <AppText variant="heading" align="center">
        {formatCount(legs.length, 'leg')} and {formatCount(expenses.length, 'expense')}
      </AppText>
      <AppText color="muted" align="center">
        One row each, for Excel, Numbers or Sheets.{'\n'}Receipt images are only in the PDF.
      </AppText>
    </PreviewPanel>
  );
}
