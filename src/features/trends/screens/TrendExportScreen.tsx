import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';
import { getAircraft } from '@/database/aircraft';
import type { Reader } from '@/database/database';
import { listDraftsByKind } from '@/database/form-drafts';
import { getTrendSummary } from '@/database/trend-export';
import { getTrip } from '@/database/trips';
import type { Aircraft } from '@/domain/aircraft';
import type { FormDraft } from '@/domain/form-draft';
import { CONDITION_PARAMETERS, listEngineParameters } from '@/domain/trend';
import { getDateBoundsError, OPEN_DATE_BOUNDS } from '@/domain/trend-export';
import { SendButtons } from '@/features/export/components/SendButtons';
import { type RootStackParams, type ScreenProps, useAppNavigation } from '@/features/routes';
import { useOpenEditor } from '@/features/use-open-editor';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { createTrendOutgoing } from '@/operations/trend-export';
import { useAppContext } from '@/providers/app-context';
import { DateBoundsCard } from '../components/DateBoundsCard';
import { TrendExportSummary } from '../components/TrendExportSummary';

const TITLE = 'Send trend data';

type Scope = RootStackParams['TrendExport'];

type Loaded = { aircraft: Aircraft; drafts: (FormDraft & { tripNumber: string })[] };

/** Reads the aircraft, and the unfinished readings of the trips in scope. */
async function loadExport(reader: Reader, { aircraftId, tripId }: Scope): Promise<Loaded> {
  const aircraft = await getAircraft(reader, aircraftId);
  const drafts: Loaded['drafts'] = [];
  for (const draft of await listDraftsByKind(reader, 'trendEntry')) {
    if (draft.parentId === null || (tripId && draft.parentId !== tripId)) continue;
    const trip = await getTrip(reader, draft.parentId);
    if (trip.aircraftId === aircraftId) drafts.push({ ...draft, tripNumber: trip.tripNumber });
  }
  return { aircraft, drafts };
}

function FileContents({ aircraft }: { aircraft: Aircraft }): ReactNode {
  const navigation = useAppNavigation();
  const parameters = [...CONDITION_PARAMETERS, ...listEngineParameters(aircraft)];
  const isSerialMissing = aircraft.engineSerials.includes(null);
  return (
    <ListGroup>
      <ListRow
        icon="grid-outline"
        title="Spreadsheet for the manufacturer"
        subtitle={`${parameters.map(({ label }) => label).join(', ')}. No names or expenses.`}
      />
      <ListRow
        icon="barcode-outline"
        tone={isSerialMissing ? 'warning' : 'accent'}
        title="Engine serials"
        subtitle={
          isSerialMissing
            ? 'Add them, so the manufacturer can match the data to each engine.'
            : aircraft.engineSerials.join(' · ')
        }
        onPress={() => navigation.navigate('AircraftEditor', { aircraftId: aircraft.id })}
      />
    </ListGroup>
  );
}

function TrendExport({ aircraft, drafts, scope }: Loaded & { scope: Scope }): ReactNode {
  const context = useAppContext();
  const openEditor = useOpenEditor();
  const [bounds, setBounds] = useState(OPEN_DATE_BOUNDS);
  const filter = { ...scope, ...bounds };
  const query = useDatabaseQuery(['trendSummary', filter], (reader) =>
    getTrendSummary(reader, filter),
  );
  const isEmpty = query.data?.readingCount === 0;

  const draftBanners = drafts.map((draft) => (
    <Banner
      key={draft.recordId}
      tone="warning"
      message={`Trip ${draft.tripNumber} has an unfinished reading. Only saved values are sent.`}
      action={{ label: 'Review', onPress: () => openEditor(draft) }}
    />
  ));

  if (isEmpty && bounds === OPEN_DATE_BOUNDS) {
    return (
      <Screen title={TITLE}>
        {draftBanners}
        <EmptyState
          icon="pulse-outline"
          title="No readings to send"
          message={`Log them under Trend monitoring on a trip in ${aircraft.registration}.`}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      footer={
        !isEmpty && <SendButtons createOutgoing={() => createTrendOutgoing(context, filter)} />
      }
    >
      {draftBanners}
      {query.isError ? (
        <LoadState query={query} />
      ) : (
        <TrendExportSummary aircraft={aircraft} summary={query.data} />
      )}
      {!scope.tripId && <DateBoundsCard bounds={bounds} onChange={setBounds} />}
      {isEmpty && !getDateBoundsError(bounds) && (
        <Banner tone="warning" message="No readings on these dates. Try a longer period." />
      )}
      <FileContents aircraft={aircraft} />
    </Screen>
  );
}

export function TrendExportScreen({ route }: ScreenProps<'TrendExport'>): ReactNode {
  const scope = route.params;
  const query = useDatabaseQuery(['trendExport', scope], (reader) => loadExport(reader, scope));
  if (query.data && !query.isError) return <TrendExport {...query.data} scope={scope} />;
  return (
    <Screen title={TITLE}>
      <LoadState query={query} />
    </Screen>
  );
}
