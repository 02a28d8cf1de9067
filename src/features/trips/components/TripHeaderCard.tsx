import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { UnfinishedChip } from '@/components/form/UnfinishedRow';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { getAircraftCounters } from '@/database/aircraft-counters';
import { describeOverride } from '@/domain/counter-differences';
import { type Counter, getAirframeCounter } from '@/domain/counters';
import { formatHours } from '@/domain/duration';
import { formatCount, joinDetails } from '@/domain/text';
import type { TripSheet } from '@/domain/trip';
import type { TripFormValues } from '@/domain/trip-form';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useDraftsByParent } from '@/hooks/use-drafts';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { spacing } from '@/theme/metrics';
import { TripHeaderFields } from './TripHeaderFields';
import { TripStatusChip } from './TripStatusChip';

type Props = {
  form: AutosavedForm<TripFormValues>;
  tripId: string;
  /** Null until the trip is stored. */
  sheet: TripSheet | null;
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
  onPickAircraft(): void;
  onEditBeginValues(): void;
};

function BeginSummary(props: { counters: Counter[]; sheet: TripSheet | null }): ReactNode {
  const { hourTenths, cycles } = getAirframeCounter(props.counters);
  const overrideNote = props.sheet && describeOverride(props.sheet);
  return (
    <>
      <AppText variant="caption" color="muted">
        {`Begins ${formatHours(hourTenths)} h · ${formatCount(cycles, 'cycle').replace(' ', '\u00a0')}`}
      </AppText>
      {overrideNote && (
        <>
          {'\n'}
          <AppText variant="captionStrong" color="warning">
            {overrideNote}
          </AppText>
        </>
      )}
    </>
  );
}

/** The aircraft and its begin values in one row, which expands to every header field. */
export function TripHeaderCard(props: Props): ReactNode {
  const { form, tripId, sheet, onExpandedChange, onEditBeginValues } = props;
  const aircraftId = useWatch({ control: form.control, name: 'aircraftId' });
  const { isNarrow, isStacked } = useWindowLayout();
  const { errors } = useFormState({ control: form.control });
  const hasUnfinishedBeginValues = useDraftsByParent(tripId, 'beginValues').length > 0;
  const offeredCounters = useDatabaseQuery(['offeredCounters', aircraftId], async (reader) =>
    aircraftId === null ? [] : getAircraftCounters(reader, aircraftId),
  ).data;

  const counters = sheet?.beginCounters ?? offeredCounters ?? [];
  const beginSummary = counters.length > 0 && <BeginSummary counters={counters} sheet={sheet} />;
  const isExpanded = props.isExpanded || !sheet || Object.keys(errors).length > 0;
  const aircraftName = joinDetails(sheet?.aircraft.registration, sheet?.aircraft.type);

  function toggleFields(): void {
    // A field that unmounts while it has the focus reports no blur.
    form.commitValues({});
    onExpandedChange(!isExpanded);
  }

  return (
    <ListGroup>
      {sheet && (
        <ListRow
          icon={isNarrow || isStacked ? undefined : 'airplane-outline'}
          title={aircraftName}
          subtitle={!isExpanded && beginSummary}
          accessibilityHint="Aircraft, crew, client and begin values"
          aria-expanded={isExpanded}
          trailing={
            <View style={styles.status}>
              <TripStatusChip status={sheet.status} />
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" size={18} />
            </View>
          }
          hasChevron={false}
          onPress={toggleFields}
        />
      )}
      {isExpanded && (
        <TripHeaderFields form={form} tripId={tripId} onPickAircraft={props.onPickAircraft} />
      )}
      {(isExpanded || hasUnfinishedBeginValues) && beginSummary && (
        <ListRow
          icon="speedometer-outline"
          title="Begin values"
          subtitle={isExpanded && beginSummary}
          trailing={hasUnfinishedBeginValues && <UnfinishedChip />}
          onPress={onEditBeginValues}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
