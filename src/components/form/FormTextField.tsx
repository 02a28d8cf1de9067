import type { ReactNode } from 'react';
import { type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { TextField, type TextFieldProps } from '../ui/TextField';

type FormTextFieldProps<Values extends FieldValues> = Omit<
  TextFieldProps,
  'value' | 'error' | 'onChangeText' | 'ref'
> & {
  form: AutosavedForm<Values>;
  name: FieldPathByValue<Values, string>;
};

/** A TextField bound to one form value. A keystroke re-renders only this component. */
export function FormTextField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactNode {
  const { form, name, onBlur, ...fieldProps } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref: setInput, value, onChange } = field;
  return (
    <TextField
      {...fieldProps}
      ref={setInput}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={() => {
        onBlur?.();
        form.commitField(name);
      }}
    />
  );
}
