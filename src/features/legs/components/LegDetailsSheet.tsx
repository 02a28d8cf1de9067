import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/overlay/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListGroup } from '@/components/ui/ListGroup';
import { MetricRow } from '@/components/ui/MetricRow';
import { formatDate } from '@/domain/dates';
import { formatShortDecimal } from '@/domain/decimal';
import { formatFuel } from '@/domain/fuel';
import type { Leg } from '@/domain/leg';
import { spacing } from '@/theme/metrics';
import { listDurationMetrics } from '../leg-labels';
import { LegRouteLine } from './LegRouteLine';
import { LegTimeMetrics } from './LegTimeMetrics';

type Props = {
  leg: Leg;
  legNumber: number;
  passengerNamesById: Record<string, string>;
  onClose(): void;
};

function listDetails({ leg, passengerNamesById }: Props): [label: string, value: string][] {
  const oilDetails = leg.oilAddedTenths.map((tenths, index): [string, string | null] => [
    `Engine ${index + 1} oil`,
    tenths === null ? null : `${formatShortDecimal(tenths, 1)} qt`,
  ]);
  const details: [string, string | null][] = [
    ['Fuel uplift', leg.fuelUplift && formatFuel(leg.fuelUplift)],
    ['Fuel remaining', leg.fuelRemaining && formatFuel(leg.fuelRemaining)],
    ['Landings', String(leg.landings)],
    ['Engine cycles', String(leg.engineCycles)],
    ['Operation', leg.operationKind],
    ...oilDetails,
    ['Passengers', leg.passengerIds.map((id) => passengerNamesById[id]).join(', ')],
    ['Remarks', leg.remarks],
  ];
  return details.filter((detail): detail is [string, string] => Boolean(detail[1]));
}

/** Every value of a leg, read-only. */
export function LegDetailsSheet(props: Props): ReactNode {
  const { leg, legNumber, onClose } = props;
  return (
    <Sheet title={`Leg ${legNumber}`} onClose={onClose}>
      <Card isTinted>
        <AppText variant="sectionLabel" color="muted">
          {formatDate(leg.date)} · UTC
        </AppText>
        <LegRouteLine leg={leg} />
        <LegTimeMetrics times={leg} />
        <Divider isOnTint />
        <MetricRow metrics={listDurationMetrics(leg)} />
      </Card>
      <ListGroup>
        {listDetails(props).map(([label, value]) => (
          <View key={label} accessible style={styles.detail}>
            <AppText color="muted">{label}</AppText>
            <AppText variant="bodyStrong">{value}</AppText>
          </View>
        ))}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  detail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
