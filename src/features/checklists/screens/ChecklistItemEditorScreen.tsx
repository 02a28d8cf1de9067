import type { ReactNode } from 'react';
import { FormLoader, type LoadedForm } from '@/components/form/FormLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { FormTextField } from '@/components/form/FormTextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { deleteChecklistItems, findChecklistItem, saveChecklistItem } from '@/database/checklists';
import { checklistItemSchema } from '@/domain/checklist';
import type { ScreenProps } from '@/features/routes';
import { useAction } from '@/hooks/use-action';
import { useAutosavedForm } from '@/hooks/use-autosaved-form';
import { useServices } from '@/providers/app-context';
import { showToast } from '@/providers/toast';
import { useConfirmItemDelete } from '../hooks/use-confirm-item-delete';

type FormProps = {
  source: LoadedForm<{ values: { text: string }; isStored: boolean }>;
  aircraftId: string;
  navigation: ScreenProps<'ChecklistItemEditor'>['navigation'];
};

function ChecklistItemForm({ source, aircraftId, navigation }: FormProps): ReactNode {
  const { recordId: id, isStored } = source;
  const { createId } = useServices();
  const confirmItemDelete = useConfirmItemDelete();
  const form = useAutosavedForm(source, {
    createSchema: () => checklistItemSchema,
    describeDraft: ({ text }) => ({ title: text.trim() || 'Checklist item', parentId: aircraftId }),
    write: (transaction, { text }) => saveChecklistItem(transaction, aircraftId, { id, text }),
  });

  const addAnother = useAction(async () => {
    if (!(await form.submit()) || form.getValues().text === '') return;
    showToast({ message: 'Item added.' });
    navigation.setParams({ itemId: createId() });
  }, "Couldn't save.");

  const deleteItem = useAction(async () => {
    if (!(await confirmItemDelete(form.getValues().text.trim() || source.values.text))) return;
    await form.discard((transaction) => deleteChecklistItems(transaction, [id]));
    navigation.goBack();
  }, "Couldn't delete the item.");

  return (
    <FormScreen form={form} title={isStored ? 'Edit item' : 'New item'}>
      <Card>
        <FormTextField
          form={form}
          name="text"
          label="Item"
          placeholder="Such as: Pitot covers on"
          hint="Draft and future trips show it. Closed trips don't change."
          autoFocus={!isStored}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
        />
      </Card>
      {isStored ? (
        <Button
          label="Delete item"
          icon="trash-outline"
          variant="danger"
          onPress={deleteItem.run}
        />
      ) : (
        <Button label="Add another" icon="add" variant="secondary" onPress={addAnother.run} />
      )}
    </FormScreen>
  );
}

export function ChecklistItemEditorScreen(props: ScreenProps<'ChecklistItemEditor'>): ReactNode {
  const { aircraftId, itemId } = props.route.params;
  return (
    <FormLoader
      title="Checklist item"
      kind="checklistItem"
      recordId={itemId}
      load={async (reader) => {
        const item = await findChecklistItem(reader, itemId);
        return { values: { text: item?.text ?? '' }, isStored: item !== null };
      }}
    >
      {(source) => (
        <ChecklistItemForm source={source} aircraftId={aircraftId} navigation={props.navigation} />
      )}
    </FormLoader>
  );
}
