import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/overlay/Sheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { LoadState } from '@/components/ui/LoadState';
import { listLegs, moveLeg } from '@/database/legs';
import { formatMonthDay } from '@/domain/dates';
import { formatLegRoute, type Leg } from '@/domain/leg';
import { joinDetails } from '@/domain/text';
import { useAction } from '@/hooks/use-action';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useDatabase } from '@/providers/app-context';
import { spacing } from '@/theme/metrics';
import { formatLegTimeSpan } from '../leg-labels';

type Props = { tripId: string; onClose(): void };

export function ReorderLegsSheet({ tripId, onClose }: Props): ReactNode {
  const database = useDatabase();
  const query = useDatabaseQuery(['legs', tripId], (reader) => listLegs(reader, tripId));
  const legs = query.data ?? [];
  const move = useAction(
    (leg: Leg, offset: -1 | 1) =>
      database.write((transaction) => moveLeg(transaction, leg, offset)),
    "Couldn't move the leg.",
  );

  return (
    <Sheet
      title="Reorder legs"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {!query.data && <LoadState query={query} />}
      <ListGroup>
        {legs.map((leg, index) => (
          <ListRow
            key={leg.id}
            title={`${index + 1}. ${formatLegRoute(leg)}`}
            subtitle={joinDetails(formatMonthDay(leg.date), formatLegTimeSpan(leg))}
            trailing={
              <View style={styles.buttons}>
                <IconButton
                  icon="arrow-up"
                  label={`Move leg ${index + 1} up`}
                  isTinted
                  isDisabled={index === 0}
                  onPress={() => move.run(leg, -1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={`Move leg ${index + 1} down`}
                  isTinted
                  isDisabled={index === legs.length - 1}
                  onPress={() => move.run(leg, 1)}
                />
              </View>
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
