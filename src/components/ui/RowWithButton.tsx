import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/metrics';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

type Props = { icon: IconName; label: string; onPress(): void; children: ReactNode };

/** Puts a button beside a pressable row, since a control inside another hides from screen readers. */
export function RowWithButton({ children, ...buttonProps }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.row}>{children}</View>
      <IconButton {...buttonProps} isTinted />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  row: { flex: 1 },
});
