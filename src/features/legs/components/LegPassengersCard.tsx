import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { savePassenger } from '@/database/people';
import type { LegFormValues } from '@/domain/leg-form';
import { joinDetails } from '@/domain/text';
import { useLibraryEntry } from '@/features/library/hooks/use-library-entry';
import { useLibraryPicker } from '@/features/library/hooks/use-library-picker';
import type { AutosavedForm } from '@/hooks/autosaved-form';

function PassengerChip({ id, onRemove }: { id: string; onRemove(): void }): ReactNode {
  const name = useLibraryEntry('passenger', id)?.title;
  if (name === undefined) return null;
  return (
    <Chip label={name} icon="close" accessibilityLabel={`Remove ${name}`} onPress={onRemove} />
  );
}

export function LegPassengersCard({ form }: { form: AutosavedForm<LegFormValues> }): ReactNode {
  const openPicker = useLibraryPicker();
  const passengerIds = useWatch({ control: form.control, name: 'passengerIds' });

  function setPassengers(ids: string[]): void {
    form.commitValues({ passengerIds: ids });
  }

  function pickPassengers(): void {
    openPicker({
      kind: 'passenger',
      title: 'Passengers',
      selectedIds: passengerIds,
      isMultiple: true,
      onChange: setPassengers,
      insertEntry: (transaction, id, name) =>
        savePassenger(transaction, { id, name, company: null, notes: null }),
    });
  }

  return (
    <Card
      title={joinDetails('Passengers', passengerIds.length > 0 && String(passengerIds.length))}
      accessory={
        <Button
          label="Add"
          accessibilityLabel="Add passengers"
          icon="add"
          variant="text"
          onPress={pickPassengers}
        />
      }
    >
      {passengerIds.length === 0 ? (
        <AppText variant="caption" color="muted">
          No pax on this leg.
        </AppText>
      ) : (
        <ChipRow>
          {passengerIds.map((id) => (
            <PassengerChip
              key={id}
              id={id}
              onRemove={() => setPassengers(passengerIds.filter((otherId) => otherId !== id))}
            />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}
