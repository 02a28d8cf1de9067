import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { spacing } from '@/theme/metrics';

type Props = { first: ReactNode; second: ReactNode };

/**
 * Two columns on a tablet and one on a phone, inside a Screen with isWide.
 * Both use the same tree, so rotation keeps the focus and the typed input.
 */
export function Columns({ first, second }: Props): ReactNode {
  const { hasTwoColumns } = useWindowLayout();
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];
  return (
    <View style={hasTwoColumns ? styles.row : styles.stack}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  stack: { gap: spacing.md },
  column: { flex: 1, minWidth: 0 },
});
