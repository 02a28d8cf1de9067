import type { ReactNode } from 'react';
import { FormLoader } from '@/components/form/FormLoader';
import { FormSegmentedField } from '@/components/form/FormSegmentedField';
import { FormTextField } from '@/components/form/FormTextField';
import { Card } from '@/components/ui/Card';
import { createOptions } from '@/components/ui/SegmentedControl';
import type { Reader } from '@/database/database';
import { findExpenseType, saveExpenseType } from '@/database/expense-types';
import { type ExpenseTypeFormValues, expenseTypeSchema } from '@/domain/library-forms';
import type { ScreenProps } from '@/features/routes';
import { LibraryFormScreen } from '../components/LibraryFormScreen';

const ENTRY_OPTIONS = [
  { value: null, label: 'Amount' },
  { value: 'day', label: 'Per day' },
  { value: 'mile', label: 'Per mile' },
] as const;

export function ExpenseTypeEditorScreen({ route }: ScreenProps<'ExpenseTypeEditor'>): ReactNode {
  const id = route.params.typeId;

  async function loadType(
    reader: Reader,
  ): Promise<{ values: ExpenseTypeFormValues; isStored: boolean }> {
    const type = await findExpenseType(reader, id);
    const values = {
      name: type?.name ?? '',
      category: type?.category ?? 'Aircraft',
      quantityUnit: type?.quantityUnit ?? null,
    };
    return { values, isStored: type !== null };
  }

  return (
    <FormLoader title="Expense type" kind="expenseType" recordId={id} load={loadType}>
      {(source) => (
        <LibraryFormScreen
          kind="expenseType"
          source={source}
          schema={expenseTypeSchema}
          write={(transaction, type) => saveExpenseType(transaction, { id, ...type })}
        >
          {(form) => (
            <Card>
              <FormTextField form={form} name="name" label="Name" />
              <FormSegmentedField
                form={form}
                name="category"
                label="Category"
                options={createOptions(['Aircraft', 'Pilot'] as const)}
              />
              <FormSegmentedField
                form={form}
                name="quantityUnit"
                label="Entered as"
                hint="A rate needs no receipt. Expenses you already logged stay as they are."
                options={ENTRY_OPTIONS}
              />
            </Card>
          )}
        </LibraryFormScreen>
      )}
    </FormLoader>
  );
}
