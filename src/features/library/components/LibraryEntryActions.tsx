import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldRow } from '@/components/ui/FieldRow';
import { deleteLibraryEntry, type LibraryKind, setLibraryEntryArchived } from '@/database/library';
import { useAppNavigation } from '@/features/routes';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { useAction } from '@/hooks/use-action';
import { useDatabase } from '@/providers/app-context';
import { showToast } from '@/providers/toast';
import { useLibraryEntry } from '../hooks/use-library-entry';

type Props<Values extends FieldValues> = {
  form: AutosavedForm<Values>;
  kind: LibraryKind;
  id: string;
};

/** Archive, unarchive and, for a record that nothing uses, delete. */
export function LibraryEntryActions<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { form, kind, id } = props;
  const database = useDatabase();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const entry = useLibraryEntry(kind, id);

  const setArchived = useAction(async (isArchived: boolean) => {
    await database.write((transaction) =>
      setLibraryEntryArchived(transaction, kind, id, isArchived),
    );
    showToast({ message: isArchived ? 'Archived. It stays on its trips.' : 'Back in your lists.' });
  }, "Couldn't save that change.");

  const deleteEntry = useAction(async (title: string) => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${title}?`,
      message:
        kind === 'aircraft'
          ? "Its totals, their history and its checklist go with it. This can't be undone."
          : "Nothing uses it. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await form.discard((transaction) => deleteLibraryEntry(transaction, kind, id));
    navigation.popTo('LibraryList', { kind });
  }, "Couldn't delete it.");

  if (!entry) return null;
  return (
    <>
      <FieldRow>
        <Button
          label={entry.isArchived ? 'Unarchive' : 'Archive'}
          icon="archive-outline"
          variant="secondary"
          onPress={() => setArchived.run(!entry.isArchived)}
        />
        {!entry.isUsed && (
          <Button
            label="Delete"
            icon="trash-outline"
            variant="danger"
            onPress={() => deleteEntry.run(entry.title)}
          />
        )}
      </FieldRow>
      {entry.isUsed && (
        <AppText variant="caption" color="muted" align="center">
          It is in use, so it can be archived but not deleted.
        </AppText>
      )}
    </>
  );
}
