import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { SelectField } from '@/components/ui/SelectField';
import { getTripChanges } from '@/database/expense-form-changes';
import { findTrip } from '@/database/trips';
import { formatDate } from '@/domain/dates';
import { suggestVendors, type VendorUse } from '@/domain/expense-form';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import type { ExpenseFormProps } from '../expense-form-props';
import { useFormChange } from '../hooks/use-form-change';
import { useTripPicker } from '../hooks/use-trip-picker';

export function VendorSuggestions(props: ExpenseFormProps & { uses: VendorUse[] }): ReactNode {
  const { form, uses } = props;
  const [text, typeId] = useWatch({ control: form.control, name: ['vendor', 'typeId'] });
  const vendors = suggestVendors(uses, text, typeId);
  if (vendors.length === 0) return null;
  return (
    <ChipRow label="Recent">
      {vendors.map((vendor) => (
        <Chip key={vendor} label={vendor} onPress={() => form.commitValues({ vendor })} />
      ))}
    </ChipRow>
  );
}

export function DateField({ form }: ExpenseFormProps): ReactNode {
  const { pickDate } = useDialogs();
  const value = useWatch({ control: form.control, name: 'date' });
  return (
    <SelectField
      label="Date"
      icon="calendar-outline"
      value={formatDate(value)}
      onPress={() => pickDate('Expense date', value, (date) => form.commitValues({ date }))}
    />
  );
}

export function TripField({
  form,
  expenseId,
}: ExpenseFormProps & { expenseId: string }): ReactNode {
  const pickTrip = useTripPicker();
  const selectTrip = useFormChange(form, expenseId, getTripChanges);
  const tripId = useWatch({ control: form.control, name: 'tripId' });
  const { data: trip } = useDatabaseQuery(['expenseTrip', tripId], async (reader) =>
    tripId === null ? null : findTrip(reader, tripId),
  );
  return (
    <SelectField
      label="Trip"
      value={tripId === null ? 'Unassigned' : trip?.tripNumber}
      placeholder="…"
      onPress={() => pickTrip('Trip', tripId, (picked) => selectTrip(picked?.id ?? null))}
    />
  );
}
