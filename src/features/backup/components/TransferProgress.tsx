import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import type { TransferKind } from '../hooks/use-backup-transfer';

const TITLES: Record<TransferKind, string> = {
  export: 'Making your backup',
  restore: 'Checking the backup',
};

type Props = { kind: TransferKind; percent: number; isCancelling: boolean; onCancel(): void };

export function TransferProgress({ kind, percent, isCancelling, onCancel }: Props): ReactNode {
  const colors = useColors();
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={TITLES[kind]}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong">{TITLES[kind]}</AppText>
          <AppText variant="bodyStrong" color="accent" isTabular>
            {percent}%
          </AppText>
        </View>
        <View style={[styles.track, { backgroundColor: colors.tintBorder }]}>
          <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.accent }]} />
        </View>
        <AppText variant="caption" color="muted">
          Keep this screen open until it finishes.
        </AppText>
      </View>
      <Button
        label={isCancelling ? 'Stopping' : 'Cancel'}
        variant="secondary"
        size="compact"
        isBusy={isCancelling}
        onPress={onCancel}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  track: { height: 8, borderRadius: 4 },
});
