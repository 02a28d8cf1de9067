import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnfinishedChip } from '@/components/form/UnfinishedRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FieldRow } from '@/components/ui/FieldRow';
import { IconTile } from '@/components/ui/IconTile';
import { setSquawkStatus } from '@/database/squawks';
import { formatUtcDateTime } from '@/domain/dates';
import type { Squawk, SquawkStatus } from '@/domain/squawk';
import type { Trip } from '@/domain/trip';
import { useAppNavigation } from '@/features/routes';
import { useAction } from '@/hooks/use-action';
import { useDatabase } from '@/providers/app-context';
import { showToast } from '@/providers/toast';
import { spacing } from '@/theme/metrics';
import { getSquawkTone, SEVERITY_TONES } from '../squawk-tones';
import { SquawkPhotos } from './SquawkPhotos';

function SquawkButtons({ squawk, tripId }: { squawk: Squawk; tripId: string }): ReactNode {
  const { id, system } = squawk;
  const database = useDatabase();
  const navigation = useAppNavigation();

  function writeStatus(status: SquawkStatus): Promise<void> {
    return database.write((transaction) => setSquawkStatus(transaction, { id, tripId, status }));
  }

  const reopenSquawk = useAction(() => writeStatus('Open'), "Couldn't reopen the squawk.");
  const closeSquawk = useAction(async () => {
    await writeStatus('Closed');
    showToast({ message: 'Squawk closed.', action: { label: 'Undo', onPress: reopenSquawk.run } });
  }, "Couldn't close the squawk.");

  return (
    <FieldRow stacksWhenNarrow>
      <Button
        label="Edit"
        accessibilityLabel={`Edit squawk: ${system}`}
        variant="secondary"
        size="compact"
        onPress={() => navigation.navigate('SquawkEditor', { squawkId: id, parentId: tripId })}
      />
      {squawk.status === 'Open' && (
        <Button
          label="Mark closed"
          accessibilityLabel={`Mark closed: ${system}`}
          variant="secondary"
          size="compact"
          onPress={closeSquawk.run}
        />
      )}
    </FieldRow>
  );
}

type Props = { squawk: Squawk; trip: Trip; isUnfinished: boolean };

/** A squawk in full, as one trip shows it. It is read-only once the trip is closed. */
export function SquawkCard({ squawk, trip, isUnfinished }: Props): ReactNode {
  const isOpen = squawk.status === 'Open';
  const isEditable = trip.status === 'Draft';
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={isOpen ? 'construct-outline' : 'checkmark'} tone={getSquawkTone(squawk)} />
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {squawk.system}
          </AppText>
          <AppText variant="caption" color="muted">
            Raised {formatUtcDateTime(squawk.createdAt)}
          </AppText>
        </View>
      </View>
      <View style={styles.chips}>
        <Chip label={squawk.severity} tone={isOpen ? SEVERITY_TONES[squawk.severity] : 'muted'} />
        <Chip label={squawk.status} tone={isOpen ? 'muted' : 'success'} />
        {squawk.tripId !== trip.id && <Chip label="Carried over" />}
        {isEditable && isUnfinished && <UnfinishedChip />}
      </View>
      <AppText>{squawk.description}</AppText>
      <SquawkPhotos photos={squawk.photos} />
      {isEditable && <SquawkButtons squawk={squawk} tripId={trip.id} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
