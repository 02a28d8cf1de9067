import type { ReactNode } from 'react';
import { type FieldValues, type Path, type PathValue, useController } from 'react-hook-form';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { Field, type FieldProps } from '../ui/Field';
import { SegmentedControl, type SegmentOption } from '../ui/SegmentedControl';

type Props<Values extends FieldValues, Name extends Path<Values>> = Omit<FieldProps, 'error'> & {
  form: AutosavedForm<Values>;
  name: Name;
  options: readonly SegmentOption<PathValue<Values, Name>>[];
};

export function FormSegmentedField<Values extends FieldValues, Name extends Path<Values>>(
  props: Props<Values, Name>,
): ReactNode {
  const { form, name, options, ...fieldProps } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <SegmentedControl
        label={fieldProps.label}
        options={options}
        value={field.value}
        onChange={(value) => form.commitValues({ [name]: value } as Partial<Values>)}
      />
    </Field>
  );
}
