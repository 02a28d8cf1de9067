import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnfinishedChip } from '@/components/form/UnfinishedRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { formatDate, getUtcDate } from '@/domain/dates';
import { formatShortDecimal } from '@/domain/decimal';
import { joinDetails } from '@/domain/text';
import {
  CONDITION_PARAMETERS,
  type EngineParameter,
  formatReadingLeg,
  listReadingParameters,
  type TrendEntry,
  type TrendReading,
} from '@/domain/trend';
import type { TripSheet } from '@/domain/trip';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { spacing } from '@/theme/metrics';

type TableProps = { readings: TrendReading[]; parameters: EngineParameter[] };

function formatValue(value: number | null, fractionDigits: number): string {
  return value === null ? '–' : formatShortDecimal(value, fractionDigits).replace('-', '−');
}

function describeConditions(reading: TrendReading): string {
  const conditions = CONDITION_PARAMETERS.map(
    ({ key, unit, fractionDigits }) =>
      reading[key] !== null && `${formatValue(reading[key], fractionDigits)}\u00a0${unit}`,
  );
  return joinDetails(formatDate(getUtcDate(reading.takenAt)), ...conditions);
}

/** A row per parameter and a column per engine. Screen readers get each row as one sentence. */
function EngineTable({ readings, parameters }: TableProps): ReactNode {
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        {readings.map(({ enginePosition }) => (
          <AppText
            key={enginePosition}
            variant="captionStrong"
            color="muted"
            align="right"
            style={styles.cell}
          >
            Engine {enginePosition}
          </AppText>
        ))}
      </View>
      <Divider />
      {parameters.map(({ key, label, unit, fractionDigits }) => {
        const descriptions = readings.map(({ enginePosition, [key]: value }) => {
          const text = value === null ? 'blank' : `${formatValue(value, fractionDigits)} ${unit}`;
          return `engine ${enginePosition} ${text}`;
        });
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={`${label}: ${descriptions.join(', ')}`}
            style={styles.row}
          >
            <AppText variant="caption" color="muted" style={styles.label}>
              {label} ({unit})
            </AppText>
            {readings.map((reading) => (
              <AppText
                key={reading.enginePosition}
                variant="bodyStrong"
                align="right"
                isTabular
                style={styles.cell}
              >
                {formatValue(reading[key], fractionDigits)}
              </AppText>
            ))}
          </View>
        );
      })}
    </View>
  );
}

type Props = {
  entry: TrendEntry;
  sheet: TripSheet;
  isUnfinished: boolean;
  /** Omitted when the trip is closed. */
  onEdit?(): void;
};

export function TrendEntryCard({ entry, sheet, isUnfinished, onEdit }: Props): ReactNode {
  const { isStacked, hasTwoColumns } = useWindowLayout();
  const title = formatReadingLeg(sheet.legs, entry[0].legId);
  const parameters = listReadingParameters(sheet.aircraft, entry);
  const enginesPerPhoneTable = isStacked ? 1 : 2;
  const enginesPerTable = hasTwoColumns ? entry.length : enginesPerPhoneTable;
  return (
    <Card
      title={title}
      accessory={
        onEdit && (
          <Button
            label="Edit"
            accessibilityLabel={`Edit reading: ${title}`}
            variant="text"
            onPress={onEdit}
          />
        )
      }
    >
      <View style={styles.conditions}>
        <AppText variant="caption" color="muted">
          {describeConditions(entry[0])}
        </AppText>
        {isUnfinished && <UnfinishedChip />}
      </View>
      {chunk(entry, enginesPerTable).map((readings, index) => (
        <EngineTable key={index} readings={readings} parameters={parameters} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  conditions: { alignItems: 'flex-start', gap: spacing.sm, marginTop: -spacing.sm },
  table: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 5 },
  cell: { flex: 3 },
});
