import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Columns } from '@/components/ui/Columns';
import { Divider } from '@/components/ui/Divider';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';
import { getAircraft } from '@/database/aircraft';
import { countClosedSquawks, listOpenSquawks } from '@/database/squawks';
import type { Aircraft } from '@/domain/aircraft';
import { joinDetails } from '@/domain/text';
import type { ScreenProps } from '@/features/routes';
import { AircraftSquawksSection } from '@/features/squawks/components/AircraftSquawksSection';
import { GroundingBanner } from '@/features/squawks/components/GroundingBanner';
import { AircraftTrendSection } from '@/features/trends/components/AircraftTrendSection';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useDraftsByKind } from '@/hooks/use-drafts';
import { spacing } from '@/theme/metrics';
import { CounterTable } from '../components/CounterTable';
import { LatestTripsSection } from '../components/LatestTripsSection';

function AircraftSummary({ aircraft }: { aircraft: Aircraft }): ReactNode {
  const { registration, type, serial, operator, isArchived, counters } = aircraft;
  const details = joinDetails(operator, serial && `S/N\u00a0${serial}`);
  return (
    <Card isTinted>
      <View>
        <View style={styles.titleRow}>
          <AppText variant="title">{registration}</AppText>
          {isArchived && <Chip label="Archived" tone="muted" />}
        </View>
        {type && <AppText variant="bodyStrong">{type}</AppText>}
        {details !== '' && (
          <AppText variant="caption" color="muted">
            {details}
          </AppText>
        )}
      </View>
      <Divider isOnTint />
      <CounterTable counters={counters} />
    </Card>
  );
}

export function AircraftScreen({ route, navigation }: ScreenProps<'Aircraft'>): ReactNode {
  const { aircraftId } = route.params;
  const query = useDatabaseQuery(['aircraftPage', aircraftId], async (reader) => ({
    aircraft: await getAircraft(reader, aircraftId),
    openSquawks: await listOpenSquawks(reader, aircraftId),
    closedSquawkCount: await countClosedSquawks(reader, aircraftId),
  }));
  const hasDraft = useDraftsByKind('aircraft').some((draft) => draft.recordId === aircraftId);

  function editAircraft(): void {
    navigation.navigate('AircraftEditor', { aircraftId });
  }

  if (!query.data || query.isError) {
    return (
      <Screen title="Aircraft">
        <LoadState query={query} />
      </Screen>
    );
  }

  const { aircraft, openSquawks, closedSquawkCount } = query.data;
  return (
    <Screen
      title="Aircraft"
      isWide
      action={<Button label="Edit" variant="text" onPress={editAircraft} />}
    >
      <GroundingBanner squawks={openSquawks} parentId={aircraftId} />
      {hasDraft && (
        <Banner
          tone="warning"
          message="Unfinished edit. It is not applied yet."
          action={{ label: 'Review', onPress: editAircraft }}
        />
      )}
      <Columns
        first={
          <>
            <AircraftSummary aircraft={aircraft} />
            <ListGroup>
              <ListRow
                icon="time-outline"
                title="History of totals"
                aria-label="History of totals"
                onPress={() => navigation.navigate('CounterHistory', { aircraftId })}
              />
              <ListRow
                icon="checkbox-outline"
                title="Postflight checklist"
                aria-label="Postflight checklist"
                onPress={() => navigation.navigate('ChecklistEditor', { aircraftId })}
              />
            </ListGroup>
            <AircraftSquawksSection
              aircraftId={aircraftId}
              openSquawks={openSquawks}
              closedCount={closedSquawkCount}
            />
          </>
        }
        second={
          <>
            <LatestTripsSection aircraftId={aircraftId} />
            <AircraftTrendSection aircraft={aircraft} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
