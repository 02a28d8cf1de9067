import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { formatShortDate, getLocalDate } from '@/domain/dates';
import type { ExpenseSummary } from '@/domain/expense';
import { formatQuantityAndRate } from '@/domain/expense-rate';
import { formatMoney } from '@/domain/money';
import { joinDetails } from '@/domain/text';
import { PhotoThumbnail } from '@/features/photos/components/PhotoThumbnail';
import { usePhotoUris } from '@/features/photos/hooks/use-photo-uris';
import { useServices } from '@/providers/app-context';
import { getExpenseIcon } from '../expense-icons';

type Props = { expense: ExpenseSummary; onPress(): void };

export function ExpenseRow({ expense, onPress }: Props): ReactNode {
  const { getNow } = useServices();
  const { typeName, firstPhotoId } = expense;
  const isReceiptMissing = usePhotoUris(firstPhotoId) === null;
  const amount = formatMoney(expense);
  const quantityAndRate = formatQuantityAndRate(expense);
  // No-break spaces keep the date on one line when a long vendor wraps.
  const date = formatShortDate(expense.date, getLocalDate(getNow())).replace(/ /g, '\u00a0');
  const details = joinDetails(quantityAndRate ?? expense.vendor, date);
  const warnings = joinDetails(
    firstPhotoId === null && quantityAndRate === null && 'No receipt',
    isReceiptMissing && 'Photo missing',
    expense.hasDraft && 'Unfinished',
  );
  return (
    <ListRow
      aria-label={[typeName, amount, details, expense.paymentTypeName, warnings]
        .filter(Boolean)
        .join(', ')}
      icon={getExpenseIcon(expense)}
      leading={firstPhotoId === null ? undefined : <PhotoThumbnail photo={{ id: firstPhotoId }} />}
      title={typeName}
      subtitle={
        <>
          {details}
          {warnings && (details === date ? ' · ' : '\n')}
          {warnings && (
            <AppText variant="caption" color="warning">
              {warnings}
            </AppText>
          )}
        </>
      }
      value={amount}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
