import { type ReactNode, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { Sheet } from './Sheet';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shown under message, such as a table of values. */
  details?: ReactNode;
  /** Text that the pilot must type to confirm. Case and surrounding spaces are ignored. */
  requiredText?: string;
};

/** The result is false for the cancel button, and null when the sheet is dismissed. */
type Props = Confirmation & { onClose(result: boolean | null): void };

export function ConfirmSheet(props: Props): ReactNode {
  const { title, message, details, requiredText, onClose } = props;
  const [typedText, setTypedText] = useState('');
  const [error, setError] = useState<string>();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // A small phone has room above the keyboard for the field and one button.
  const hasCancelButton = !(requiredText && isKeyboardVisible);

  function confirmAction(): void {
    if (!requiredText || typedText.trim().toUpperCase() === requiredText.toUpperCase()) {
      onClose(true);
    } else {
      setError(`That doesn't match ${requiredText}.`);
    }
  }

  return (
    <Sheet
      title={title}
      onClose={() => onClose(null)}
      footer={
        <>
          {requiredText && (
            <TextField
              label={`Type ${requiredText} to confirm`}
              autoCapitalize="characters"
              returnKeyType="done"
              value={typedText}
              error={error}
              onChangeText={setTypedText}
              onSubmitEditing={confirmAction}
            />
          )}
          <Button
            label={props.confirmLabel}
            variant={props.isDestructive ? 'danger' : 'primary'}
            onPress={confirmAction}
          />
          {hasCancelButton && (
            <Button
              label={props.cancelLabel ?? 'Cancel'}
              variant="secondary"
              onPress={() => onClose(false)}
            />
          )}
        </>
      }
    >
      <AppText color="muted">{message}</AppText>
      {details}
    </Sheet>
  );
}
