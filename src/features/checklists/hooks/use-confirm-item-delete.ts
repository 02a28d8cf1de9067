import { useDialogs } from '@/components/overlay/use-dialogs';

/** Returns a function that asks whether to delete the checklist item with the given text. */
export function useConfirmItemDelete(): (text: string) => Promise<boolean | null> {
  const { requestConfirmation } = useDialogs();
  return (text) =>
    requestConfirmation({
      title: 'Delete this item?',
      message: `“${text}” leaves the checklist and any Draft trip. Closed trips keep it.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
}
