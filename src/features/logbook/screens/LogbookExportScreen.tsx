import { type ReactNode, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { LoadState } from '@/components/ui/LoadState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { createOptions, SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { getLogbookTotals, listOmittedLegs } from '@/database/logbook';
import { getUtcDate } from '@/domain/dates';
import {
  getLast30Days,
  LOGBOOK_FORMATS,
  type LogbookFormat,
  type OmittedLeg,
} from '@/domain/logbook';
import { SendButtons } from '@/features/export/components/SendButtons';
import { useLibraryEntry } from '@/features/library/hooks/use-library-entry';
import type { ScreenProps } from '@/features/routes';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { useSettings } from '@/hooks/use-settings';
import { createLogbookOutgoing } from '@/operations/logbook-export';
import { useAppContext } from '@/providers/app-context';
import { LogbookRangeFields } from '../components/LogbookRangeFields';
import { LogbookTotalsCard } from '../components/LogbookTotalsCard';
import { OmittedLegRow } from '../components/OmittedLegRow';
import { UnfinishedLegs } from '../components/UnfinishedLegs';
import { useOwnPilotPicker } from '../hooks/use-own-pilot-picker';

const TITLE = 'Logbook export';

const SCOPE_OPTIONS = [
  { value: false, label: 'This trip' },
  { value: true, label: 'Date range' },
];

type Props = { pilotId: string; tripId: string | undefined };

function LogbookExport({ pilotId, tripId }: Props): ReactNode {
  const context = useAppContext();
  const pickOwnPilot = useOwnPilotPicker();
  const pilot = useLibraryEntry('pilot', pilotId);
  const [format, setFormat] = useState<LogbookFormat>('ForeFlight');
  const [isRange, setIsRange] = useState(false);
  const [range, setRange] = useState(() => getLast30Days(getUtcDate(context.services.getNow())));
  const scopeTripId = isRange ? undefined : tripId;
  const filter = { pilotId, scope: scopeTripId ? { tripId: scopeTripId } : range };

  const totalsQuery = useDatabaseQuery(['logbookTotals', filter], (reader) =>
    getLogbookTotals(reader, filter),
  );
  const omittedQuery = usePagedQuery<OmittedLeg, OmittedLeg>(
    ['omittedLegs', filter],
    (reader, cursor) => listOmittedLegs(reader, filter, cursor),
  );
  const totals = totalsQuery.data;

  const header = (
    <>
      <UnfinishedLegs tripId={scopeTripId} />
      {totalsQuery.isError ? (
        <LoadState query={totalsQuery} />
      ) : (
        <LogbookTotalsCard totals={totals} />
      )}
      <Card>
        {tripId && (
          <SegmentedControl
            label="Legs to export"
            options={SCOPE_OPTIONS}
            value={isRange}
            onChange={setIsRange}
          />
        )}
        {!scopeTripId && <LogbookRangeFields range={range} onChange={setRange} />}
        <SelectField label="Me" value={pilot?.title} onPress={pickOwnPilot} />
        <Field label="Logbook">
          <SegmentedControl
            label="Logbook"
            options={createOptions(LOGBOOK_FORMATS)}
            value={format}
            onChange={setFormat}
          />
        </Field>
      </Card>
      {totals && totals.omittedLegCount > 0 && (
        <AppText role="heading" variant="sectionLabel" color="muted">
          Left out
        </AppText>
      )}
    </>
  );

  return (
    <Screen
      title={TITLE}
      isStatic
      footer={
        totals?.legCount !== 0 && (
          <SendButtons createOutgoing={() => createLogbookOutgoing(context, filter, format)} />
        )
      }
    >
      <PagedList
        query={omittedQuery}
        getKey={(leg) => leg.id}
        header={header}
        emptyState={null}
        renderItem={(leg, position) => (
          <ListGroupItem {...position}>
            <OmittedLegRow leg={leg} />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}

export function LogbookExportScreen({ route }: ScreenProps<'LogbookExport'>): ReactNode {
  const { ownPilotId } = useSettings();
  const pickOwnPilot = useOwnPilotPicker();
  if (ownPilotId) return <LogbookExport pilotId={ownPilotId} tripId={route.params?.tripId} />;
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="book-outline"
        title="Whose logbook is it?"
        message="Choose yourself from the crew. Your legs then go to ForeFlight or MyFlightbook as PIC or SIC time."
      >
        <Button label="Choose my name" onPress={pickOwnPilot} />
      </EmptyState>
    </Screen>
  );
}
