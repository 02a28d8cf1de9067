import type { ReactNode } from 'react';
import { FormLoader } from '@/components/form/FormLoader';
import { FormTextField } from '@/components/form/FormTextField';
import { Card } from '@/components/ui/Card';
import type { Reader } from '@/database/database';
import { findPassenger, savePassenger } from '@/database/people';
import { type PassengerFormValues, passengerSchema } from '@/domain/library-forms';
import type { ScreenProps } from '@/features/routes';
import { LibraryFormScreen } from '../components/LibraryFormScreen';

export function PassengerEditorScreen({ route }: ScreenProps<'PassengerEditor'>): ReactNode {
  const id = route.params.passengerId;

  async function loadPassenger(
    reader: Reader,
  ): Promise<{ values: PassengerFormValues; isStored: boolean }> {
    const passenger = await findPassenger(reader, id);
    const values = {
      name: passenger?.name ?? '',
      company: passenger?.company ?? '',
      notes: passenger?.notes ?? '',
    };
    return { values, isStored: passenger !== null };
  }

  return (
    <FormLoader title="Passenger" kind="passenger" recordId={id} load={loadPassenger}>
      {(source) => (
        <LibraryFormScreen
          kind="passenger"
          source={source}
          schema={passengerSchema}
          write={(transaction, passenger) => savePassenger(transaction, { id, ...passenger })}
        >
          {(form) => (
            <Card>
              <FormTextField form={form} name="name" label="Name" autoCapitalize="words" />
              <FormTextField
                form={form}
                name="company"
                label="Company"
                placeholder="Optional"
                autoCapitalize="words"
              />
              <FormTextField
                form={form}
                name="notes"
                label="Notes"
                placeholder="Catering, seating, allergies"
                hint="For you only. Notes never appear on a report."
                multiline
              />
            </Card>
          )}
        </LibraryFormScreen>
      )}
    </FormLoader>
  );
}
