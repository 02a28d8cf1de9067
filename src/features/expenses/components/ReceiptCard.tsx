import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { PhotoStrip } from '@/features/photos/components/PhotoStrip';
import { usePhotos } from '@/features/photos/hooks/use-photos';
import { spacing } from '@/theme/metrics';
import type { ExpenseFormProps } from '../expense-form-props';

const PAPER_QUESTION = 'Keep paper receipt?';

const PAPER_OPTIONS: SegmentOption<boolean | null>[] = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

type Props = ExpenseFormProps & { expenseId: string; isStored: boolean };

export function ReceiptCard({ form, expenseId, isStored }: Props): ReactNode {
  const { requestConfirmation } = useDialogs();
  const hasPhotos = (usePhotos(expenseId).data?.length ?? 0) > 0;
  const [isPaperKept, quantityUnit] = useWatch({
    control: form.control,
    name: ['isPaperKept', 'quantityUnit'],
  });

  async function askAboutPaper(): Promise<void> {
    if (form.getValues().isPaperKept !== null) return;
    const answer = await requestConfirmation({
      title: PAPER_QUESTION,
      message: 'The photo is saved with this expense. Will you keep the paper as well?',
      confirmLabel: 'Yes',
      cancelLabel: 'No',
    });
    if (answer !== null) form.commitValues({ isPaperKept: answer });
  }

  return (
    <Card title="Receipt">
      {quantityUnit !== null && !hasPhotos && (
        <AppText variant="caption" color="muted">
          This type needs no receipt.
        </AppText>
      )}
      <PhotoStrip
        owner={{ kind: 'expense', id: expenseId }}
        // The draft of a new expense is what holds a receipt that is taken before the amount.
        onBeforeCapture={async () => isStored || form.markEdited()}
        onLeftEmpty={form.unmarkEdited}
        onPhotoStored={() => void askAboutPaper()}
      />
      {hasPhotos && (
        <>
          <Divider />
          <View style={styles.question}>
            <AppText variant="bodyStrong" style={styles.questionText}>
              {PAPER_QUESTION}
            </AppText>
            <View style={styles.answer}>
              <SegmentedControl
                label={PAPER_QUESTION}
                options={PAPER_OPTIONS}
                value={isPaperKept}
                onChange={(value) => form.commitValues({ isPaperKept: value })}
              />
            </View>
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  questionText: { flexGrow: 3 },
  answer: { flexGrow: 1, minWidth: 128 },
});
