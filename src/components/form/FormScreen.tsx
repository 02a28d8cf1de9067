import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useSyncExternalStore } from 'react';
import type { FieldValues } from 'react-hook-form';
import { describeError } from '@/domain/rule-error';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { useAction } from '@/hooks/use-action';
import { useDialogs } from '../overlay/use-dialogs';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Screen, type ScreenProps } from '../ui/Screen';

type Props<Values extends FieldValues> = Omit<ScreenProps, 'banner'> & {
  form: AutosavedForm<Values>;
  /** Replaces going back after a successful Done. */
  onDone?(): void;
};

/** A Screen with Done, the notice of a failed save, and Discard for restored input. */
export function FormScreen<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { form, onDone, children, ...screenProps } = props;
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const saveError = useSyncExternalStore(form.subscribeToStatus, form.getSaveError);
  const isUnfinished = useSyncExternalStore(form.subscribeToStatus, form.isUnfinished);

  const finish = useAction(async () => {
    if (!(await form.submit()) || !navigation.isFocused()) return;
    if (onDone) onDone();
    else navigation.goBack();
  }, "Couldn't save.");

  const discard = useAction(async () => {
    const isDiscarded = await form.discardIfConfirmed(() =>
      requestConfirmation({
        title: 'Discard unfinished entry?',
        message: 'What you did not finish here will be lost, along with any photos of a new entry.',
        confirmLabel: 'Discard entry',
        isDestructive: true,
      }),
    );
    if (isDiscarded) navigation.goBack();
  }, "Couldn't discard the entry.");

  usePreventRemove(saveError !== null, ({ data }) => {
    const answer =
      form.getSaveError() === null
        ? Promise.resolve(true)
        : requestConfirmation({
            title: 'Leave without saving?',
            message: 'Your last changes could not be saved and may be lost.',
            confirmLabel: 'Leave',
            cancelLabel: 'Stay',
            isDestructive: true,
          });
    void answer.then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return (
    <Screen
      action={<Button label="Done" variant="text" onPress={finish.run} />}
      {...screenProps}
      banner={
        saveError !== null && (
          <Banner
            tone="danger"
            message={describeError(saveError, "Couldn't save. Your entry is still here.")}
            action={{ label: 'Retry', onPress: form.retrySave }}
          />
        )
      }
    >
      {isUnfinished && (
        <Banner
          tone="warning"
          message="Unfinished entry, as you left it."
          action={{ label: 'Discard', onPress: discard.run }}
        />
      )}
      {children}
    </Screen>
  );
}
