import type { ComponentProps, ReactNode } from 'react';
import { type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { SwitchRow } from '../ui/SwitchRow';

type Props<Values extends FieldValues> = Omit<
  ComponentProps<typeof SwitchRow>,
  'value' | 'onChange'
> & { form: AutosavedForm<Values>; name: FieldPathByValue<Values, boolean> };

export function FormSwitchRow<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { form, name, ...rowProps } = props;
  const { field } = useController({ control: form.control, name });
  return (
    <SwitchRow
      {...rowProps}
      value={field.value}
      onChange={(value) => form.commitValues({ [name]: value } as Partial<Values>)}
    />
  );
}
