import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';
import { createOptions, SegmentedControl } from '@/components/ui/SegmentedControl';
import type { TripSheet } from '@/domain/trip';
import { type ScreenProps, useAppNavigation } from '@/features/routes';
import { useTripSheet } from '@/features/trips/hooks/use-trip-sheet';
import type { Outgoing } from '@/operations/outgoing';
import { createTripOutgoing, writeTripCsv } from '@/operations/trip-export';
import { useServices } from '@/providers/app-context';
import { PdfPreview } from '../components/PdfPreview';
import { PdfStatusBanner } from '../components/PdfStatusBanner';
import { ReportOptionRows } from '../components/ReportOptionRows';
import { SendButtons } from '../components/SendButtons';
import { SpreadsheetPreview } from '../components/SpreadsheetPreview';
import { UnfinishedEntries } from '../components/UnfinishedEntries';
import { useTripPdf } from '../hooks/use-trip-pdf';

const TITLE = 'Send report';
const FORMATS = ['PDF', 'Spreadsheet', 'Both'] as const;

function ClosedTripExport({ sheet }: { sheet: TripSheet }): ReactNode {
  const services = useServices();
  const navigation = useAppNavigation();
  const [format, setFormat] = useState<(typeof FORMATS)[number]>('Both');
  const [options, setOptions] = useState({ includesReceipts: true, includesTrend: false });
  const hasPdf = format !== 'Spreadsheet';
  const pdf = useTripPdf(sheet, options, hasPdf);

  async function createOutgoing(): Promise<Outgoing> {
    const pdfFiles = hasPdf ? [await pdf.getPdfFile()] : [];
    const csvFiles = format === 'PDF' ? [] : [await writeTripCsv(services, sheet)];
    return createTripOutgoing(sheet, [...pdfFiles, ...csvFiles]);
  }

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  function openTrendExport(): void {
    navigation.navigate('TrendExport', { aircraftId: sheet.aircraftId, tripId: sheet.id });
  }

  return (
    <Screen
      isWide
      title={TITLE}
      footer={<SendButtons createOutgoing={createOutgoing} onSent={closeScreen} />}
    >
      <UnfinishedEntries tripId={sheet.id} />
      {hasPdf && <PdfStatusBanner query={pdf.query} />}
      <Columns
        first={
          hasPdf ? (
            <PdfPreview sheet={sheet} options={options} {...pdf} />
          ) : (
            <SpreadsheetPreview sheet={sheet} />
          )
        }
        second={
          <>
            <SegmentedControl
              label="Format"
              options={createOptions(FORMATS)}
              value={format}
              onChange={setFormat}
            />
            {hasPdf && <ReportOptionRows sheet={sheet} options={options} onChange={setOptions} />}
            {sheet.trendReadings.length > 0 && (
              <ListGroup>
                <ListRow
                  icon="construct-outline"
                  title="Trend data only"
                  subtitle="A spreadsheet for the engine maker"
                  onPress={openTrendExport}
                />
              </ListGroup>
            )}
          </>
        }
      />
    </Screen>
  );
}

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactNode {
  const query = useTripSheet(route.params.tripId);
  const sheet = query.isError ? undefined : query.data;
  if (sheet && sheet.status !== 'Draft') return <ClosedTripExport sheet={sheet} />;
  return (
    <Screen title={TITLE}>
      {sheet ? (
        <EmptyState
          icon="document-text-outline"
          title="Close the trip first"
          message={`Trip ${sheet.tripNumber} is a draft, so its totals aren't final yet.`}
        >
          <Button
            label="Close trip"
            onPress={() => navigation.replace('CloseTrip', { tripId: sheet.id })}
          />
        </EmptyState>
      ) : (
        <LoadState query={query} />
      )}
    </Screen>
  );
}
