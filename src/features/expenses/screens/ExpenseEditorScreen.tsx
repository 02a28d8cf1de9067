import type { ReactNode } from 'react';
import { FormLoader, type LoadedForm } from '@/components/form/FormLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { FormTextField } from '@/components/form/FormTextField';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { FieldRow } from '@/components/ui/FieldRow';
import type { Reader } from '@/database/database';
import { getExpenseDefaults, listRecentVendors } from '@/database/expense-history';
import { deleteExpense, findExpense, saveExpense } from '@/database/expenses';
import { deleteOwnerPhotos } from '@/database/photos';
import { findTrip } from '@/database/trips';
import { getLocalDate } from '@/domain/dates';
import {
  createExpenseSchema,
  type ExpenseFormValues,
  formatExpenseDraftTitle,
  getExpenseFormValues,
  getNewExpenseFormValues,
  getParsedExpense,
  type VendorUse,
} from '@/domain/expense-form';
import { type RootStackParams, type ScreenProps, useAppNavigation } from '@/features/routes';
import { useAction } from '@/hooks/use-action';
import { useAutosavedForm } from '@/hooks/use-autosaved-form';
import { deleteUnusedPhotoFiles } from '@/operations/photo-cleanup';
import { useAppContext, useServices } from '@/providers/app-context';
import type { Services } from '@/services/services';
import { AmountFields } from '../components/AmountFields';
import { DateField, TripField, VendorSuggestions } from '../components/DetailFields';
import { ReceiptCard } from '../components/ReceiptCard';
import { TypeFields } from '../components/TypeFields';

const TITLE = 'Expense';

type LoadedExpense = { values: ExpenseFormValues; isStored: boolean; vendorUses: VendorUse[] };

async function loadExpense(
  reader: Reader,
  services: Services,
  params: RootStackParams['ExpenseEditor'],
): Promise<LoadedExpense> {
  const vendorUses = await listRecentVendors(reader);
  const expense = await findExpense(reader, params.expenseId);
  if (expense) {
    const values = getExpenseFormValues(expense, services.locale.decimalSeparator);
    return { values, isStored: true, vendorUses };
  }
  const trip = params.tripId === null ? null : await findTrip(reader, params.tripId);
  const tripId = trip?.id ?? null;
  const values = getNewExpenseFormValues({
    ...(await getExpenseDefaults(reader, tripId)),
    tripId,
    date: getLocalDate(services.getNow()),
  });
  return { values, isStored: false, vendorUses };
}

function ExpenseEditor({ source }: { source: LoadedForm<LoadedExpense> }): ReactNode {
  const { recordId: expenseId, isStored } = source;
  const context = useAppContext();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const { decimalSeparator } = context.services.locale;
  const form = useAutosavedForm(source, {
    createSchema: (values) => createExpenseSchema(values, decimalSeparator),
    describeDraft: (values) => ({
      title: formatExpenseDraftTitle(values, decimalSeparator),
      parentId: values.tripId,
    }),
    write: (transaction, parsed) => saveExpense(transaction, getParsedExpense(expenseId, parsed)),
    discardUnstored: (transaction) => deleteOwnerPhotos(transaction, expenseId),
  });

  const remove = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this expense?',
      message: "Its receipt photos are deleted with it. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await form.discard(async (transaction) => {
      await deleteExpense(transaction, expenseId);
    });
    navigation.goBack();
    await deleteUnusedPhotoFiles(context);
  }, "Couldn't delete the expense.");

  return (
    <FormScreen form={form} title={TITLE} isWide>
      <Columns
        first={
          <Card>
            <AmountFields form={form} hasAutoFocus={!isStored && source.draftValues === null} />
            <TypeFields form={form} expenseId={expenseId} />
            <FormTextField form={form} name="vendor" label="Vendor" autoCapitalize="words" />
            <VendorSuggestions form={form} uses={source.vendorUses} />
            <FieldRow stacksWhenNarrow>
              <DateField form={form} />
              <TripField form={form} expenseId={expenseId} />
            </FieldRow>
          </Card>
        }
        second={
          <>
            <ReceiptCard form={form} expenseId={expenseId} isStored={isStored} />
            <Card>
              <FormTextField form={form} name="note" label="Note" multiline />
            </Card>
            <Button
              label={isStored ? 'Delete expense' : 'Discard expense'}
              icon="trash-outline"
              variant="dangerText"
              onPress={remove.run}
            />
          </>
        }
      />
    </FormScreen>
  );
}

export function ExpenseEditorScreen({ route }: ScreenProps<'ExpenseEditor'>): ReactNode {
  const services = useServices();
  return (
    <FormLoader
      title={TITLE}
      kind="expense"
      recordId={route.params.expenseId}
      load={(reader) => loadExpense(reader, services, route.params)}
    >
      {(source) => <ExpenseEditor source={source} />}
    </FormLoader>
  );
}
