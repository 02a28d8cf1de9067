import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import type { DataSetSummary } from '@/domain/backup';
import { formatDate } from '@/domain/dates';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { spacing } from '@/theme/metrics';

const ROWS: { label: string; formatValue(summary: DataSetSummary): string }[] = [
  { label: 'Trips', formatValue: ({ tripCount }) => tripCount.toLocaleString('en-US') },
  { label: 'Expenses', formatValue: ({ expenseCount }) => expenseCount.toLocaleString('en-US') },
  { label: 'Photos', formatValue: ({ photoCount }) => photoCount.toLocaleString('en-US') },
  { label: 'Aircraft', formatValue: ({ aircraftCount }) => aircraftCount.toLocaleString('en-US') },
  {
    label: 'Last flight',
    formatValue: ({ lastFlightDate }) => (lastFlightDate ? formatDate(lastFlightDate) : 'None'),
  },
];

type Props = { current: DataSetSummary; incoming: DataSetSummary; incomingLabel: string };

/** The records on the device beside those that would replace them. */
export function DataSetComparison({ current, incoming, incomingLabel }: Props): ReactNode {
  const { isStacked } = useWindowLayout();
  const labelStyle = isStacked ? styles.stackedLabel : styles.label;
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        <View style={labelStyle} />
        <AppText variant="sectionLabel" color="muted" align="right" style={styles.value}>
          Now
        </AppText>
        <AppText variant="sectionLabel" color="accent" align="right" style={styles.value}>
          {incomingLabel}
        </AppText>
      </View>
      {ROWS.map(({ label, formatValue }) => (
        <Fragment key={label}>
          <Divider />
          <View
            accessible
            role="group"
            aria-label={`${label}: now ${formatValue(current)}, ${incomingLabel.toLowerCase()} ${formatValue(incoming)}`}
            style={styles.row}
          >
            <AppText style={labelStyle}>{label}</AppText>
            <AppText color="muted" align="right" isTabular style={styles.value}>
              {formatValue(current)}
            </AppText>
            <AppText variant="bodyStrong" align="right" isTabular style={styles.value}>
              {formatValue(incoming)}
            </AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  label: { flex: 4 },
  stackedLabel: { width: '100%' },
  value: { flex: 5 },
});
