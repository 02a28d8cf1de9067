import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { FieldRow } from '@/components/ui/FieldRow';
import { createOptions, SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { getTypeChanges } from '@/database/expense-form-changes';
import { findPaymentType, saveExpenseType, savePaymentType } from '@/database/expense-types';
import type { ExpenseCategory } from '@/domain/expense';
import { useLibraryPicker } from '@/features/library/hooks/use-library-picker';
import { useAction } from '@/hooks/use-action';
import { useDatabase } from '@/providers/app-context';
import type { ExpenseFormProps } from '../expense-form-props';
import { useFormChange } from '../hooks/use-form-change';
import { useReimbursementHint } from '../hooks/use-reimbursement-hint';

const CATEGORY_OPTIONS = createOptions<ExpenseCategory>(['Aircraft', 'Pilot']);

type Props = ExpenseFormProps & { expenseId: string };

function PaymentTypeField({ form, expenseId }: Props): ReactNode {
  const database = useDatabase();
  const openPicker = useLibraryPicker();
  const { requestConfirmation } = useDialogs();
  const { field, fieldState } = useController({ control: form.control, name: 'paymentTypeId' });
  const paymentTypeName = useWatch({ control: form.control, name: 'paymentTypeName' });
  const hint = useReimbursementHint(expenseId, field.value);

  // The expense copies isReimbursed when it is written, so a new type is asked about first.
  const selectPaymentType = useAction(async (id: string, isNew: boolean) => {
    const type = await database.read((reader) => findPaymentType(reader, id));
    if (!type) throw new Error(`Payment type ${id} does not exist`);
    const isReimbursed =
      isNew &&
      (await requestConfirmation({
        title: `Are you paid back for “${type.name}”?`,
        message: 'If so, these expenses count as due to you in reports.',
        confirmLabel: 'Yes, it is owed to me',
        cancelLabel: 'No, the operator pays',
      }));
    if (isReimbursed) {
      await database.write((transaction) =>
        savePaymentType(transaction, { ...type, isReimbursed }),
      );
    }
    form.commitValues({ paymentTypeId: id, paymentTypeName: type.name });
  }, "Couldn't set the payment type.");

  function pickPaymentType(): void {
    const addedIds = new Set<string>();
    openPicker({
      kind: 'paymentType',
      title: 'Paid with',
      selectedIds: field.value ? [field.value] : [],
      insertEntry: (transaction, id, name) => {
        addedIds.add(id);
        return savePaymentType(transaction, { id, name, isReimbursed: false });
      },
      onChange: ([id]) => {
        if (id && id !== field.value) selectPaymentType.run(id, addedIds.has(id));
      },
    });
  }

  return (
    <SelectField
      label="Paid with"
      value={paymentTypeName}
      hint={hint}
      error={fieldState.error?.message}
      onPress={pickPaymentType}
    />
  );
}

/** Category, type and payment type. Both pickers can add an entry. */
export function TypeFields({ form, expenseId }: Props): ReactNode {
  const openPicker = useLibraryPicker();
  const selectType = useFormChange(form, expenseId, getTypeChanges);
  const { field, fieldState } = useController({ control: form.control, name: 'typeId' });
  const [category, typeName] = useWatch({ control: form.control, name: ['category', 'typeName'] });

  function pickType(listedCategory: ExpenseCategory): void {
    openPicker({
      kind: 'expenseType',
      title: `${listedCategory} expense`,
      category: listedCategory,
      selectedIds: field.value ? [field.value] : [],
      insertEntry: (transaction, id, name) =>
        saveExpenseType(transaction, { id, name, category: listedCategory, quantityUnit: null }),
      onChange: ([id]) => {
        if (id && id !== field.value) selectType(id);
      },
    });
  }

  /** The category is that of the type, so it changes only together with the type. */
  function changeCategory(nextCategory: ExpenseCategory): void {
    if (nextCategory !== category || field.value === null) pickType(nextCategory);
  }

  return (
    <>
      <SegmentedControl
        label="Category"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={changeCategory}
      />
      <FieldRow stacksWhenNarrow>
        <SelectField
          label="Type"
          value={typeName}
          error={fieldState.error?.message}
          onPress={() => pickType(category)}
        />
        <PaymentTypeField form={form} expenseId={expenseId} />
      </FieldRow>
    </>
  );
}
