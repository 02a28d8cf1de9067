import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { spacing } from '@/theme/metrics';
import { AppText } from './AppText';

export type Metric = { label: string; value: string };

/** Numbers with captions, side by side. The accessible name of each is "label: value". */
export function MetricRow({ metrics }: { metrics: Metric[] }): ReactNode {
  const { isStacked } = useWindowLayout();
  return (
    <View style={[styles.row, isStacked && styles.wrapped]}>
      {metrics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={isStacked ? styles.wrappedMetric : styles.metric}
        >
          <AppText variant="metric" align="center" isTabular>
            {value}
          </AppText>
          <AppText variant="caption" color="muted" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
  metric: { flex: 1 },
  wrappedMetric: { flexGrow: 1, maxWidth: '100%' },
});
