import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { MetricRow } from '@/components/ui/MetricRow';
import { formatDate, getLocalDate } from '@/domain/dates';
import { spacing } from '@/theme/metrics';
import type { BackupStatus } from '../hooks/use-backup-status';

export function BackupStatusCard({ lastBackupAt, summary }: BackupStatus): ReactNode {
  const metrics = [
    { label: 'Trips', value: summary.tripCount.toLocaleString('en-US') },
    { label: 'Expenses', value: summary.expenseCount.toLocaleString('en-US') },
    { label: 'Photos', value: summary.photoCount.toLocaleString('en-US') },
  ];
  return (
    <Card isTinted>
      <View style={styles.texts}>
        <AppText variant="sectionLabel" color="muted">
          Last backup made
        </AppText>
        <AppText variant="title">
          {lastBackupAt === null ? 'None yet' : formatDate(getLocalDate(lastBackupAt))}
        </AppText>
        <AppText variant="caption" color="muted">
          One file holds all your records and photos. Keep it somewhere other than this device.
        </AppText>
      </View>
      <Divider isOnTint />
      <AppText variant="sectionLabel" color="muted">
        On this device now
      </AppText>
      <MetricRow metrics={metrics} />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
});
