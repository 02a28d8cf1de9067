import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { COMPONENT_LABELS, type Counter, findCounter } from '@/domain/counters';
import { formatDecimal } from '@/domain/decimal';
import { formatHours } from '@/domain/duration';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { spacing } from '@/theme/metrics';

type Props = {
  counters: Counter[];
  /** Shown under each value that differs, as "from 1,200.0". */
  previousCounters?: Counter[];
};

function CounterCell(props: { value: string; unit: string; previous?: string }): ReactNode {
  const { value, unit, previous } = props;
  const { isStacked } = useWindowLayout();
  return (
    <View style={!isStacked && styles.cell}>
      <AppText variant="bodyStrong" isTabular>
        {value}
        <AppText variant="caption" color="muted">{` ${unit}`}</AppText>
      </AppText>
      {previous !== undefined && previous !== value && (
        <AppText variant="caption" color="muted" isTabular>
          from {previous}
        </AppText>
      )}
    </View>
  );
}

/** Read-only hours and cycles, one row per component. */
export function CounterTable({ counters, previousCounters = [] }: Props): ReactNode {
  const { isStacked } = useWindowLayout();
  return (
    <View style={styles.table}>
      {counters.map(({ component, hourTenths, cycles }) => {
        const previous = findCounter(previousCounters, component);
        const label = COMPONENT_LABELS[component];
        const hoursText = formatHours(hourTenths);
        const cyclesText = formatDecimal(cycles, 0);
        return (
          <View
            key={component}
            accessible
            role="group"
            aria-label={`${label}: ${hoursText} hours, ${cyclesText} cycles`}
            style={!isStacked && styles.row}
          >
            <AppText color="muted" style={!isStacked && styles.label}>
              {label}
            </AppText>
            <CounterCell
              value={hoursText}
              unit="h"
              previous={previous && formatHours(previous.hourTenths)}
            />
            <CounterCell
              value={cyclesText}
              unit="cyc"
              previous={previous && formatDecimal(previous.cycles, 0)}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.xs },
  label: { flex: 4 },
  cell: { flex: 5, alignItems: 'flex-end' },
});
