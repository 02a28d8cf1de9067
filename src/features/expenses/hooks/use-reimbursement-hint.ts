import { findEffectivePaymentType, findExpense } from '@/database/expenses';
import { useDatabaseQuery } from '@/hooks/use-database-query';

/** Says whether expenseId is due to the pilot when it is paid with paymentTypeId. */
export function useReimbursementHint(
  expenseId: string,
  paymentTypeId: string | null,
): string | undefined {
  const { data: paymentType } = useDatabaseQuery(
    ['effectivePaymentType', expenseId, paymentTypeId],
    async (reader) =>
      findEffectivePaymentType(reader, await findExpense(reader, expenseId), paymentTypeId),
  );
  if (!paymentType) return undefined;
  return paymentType.isReimbursed ? 'Owed to you' : 'Paid by the operator';
}
