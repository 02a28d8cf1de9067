import type { ReactNode } from 'react';
import type { FieldPathByValue } from 'react-hook-form';
import { FormTextField } from '@/components/form/FormTextField';
import { FieldRow } from '@/components/ui/FieldRow';
import type { CounterFormValues } from '@/domain/counter-form';
import { COMPONENT_LABELS, type CounterComponent } from '@/domain/counters';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { useWindowLayout } from '@/hooks/use-window-layout';

type Props<Values extends CounterFormValues> = {
  form: AutosavedForm<Values>;
  component: CounterComponent;
};

/** The hours and cycles of one component. The fields are named "Engine 1 hours" and so on. */
export function CounterFields<Values extends CounterFormValues>(props: Props<Values>): ReactNode {
  const { form, component } = props;
  const { isNarrow } = useWindowLayout();
  const label = COMPONENT_LABELS[component];
  return (
    <FieldRow>
      <FormTextField
        form={form}
        name={`${component}Hours` as FieldPathByValue<Values, string>}
        label={`${label} hours`}
        isLabelHidden
        unit={isNarrow ? 'h' : 'hours'}
        inputMode="decimal"
      />
      <FormTextField
        form={form}
        name={`${component}Cycles` as FieldPathByValue<Values, string>}
        label={`${label} cycles`}
        isLabelHidden
        unit={isNarrow ? 'cyc' : 'cycles'}
        inputMode="numeric"
      />
    </FieldRow>
  );
}
