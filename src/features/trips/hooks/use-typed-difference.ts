import { type Path, useWatch } from 'react-hook-form';
import { calculateTypedDifference, getCounterFieldNames } from '@/domain/counter-differences';
import type { CounterFormValues } from '@/domain/counter-form';
import type { Counter } from '@/domain/counters';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { useServices } from '@/providers/app-context';

/** Returns what is typed for the component of baseline, minus baseline. */
export function useTypedDifference<Values extends CounterFormValues>(
  form: AutosavedForm<Values>,
  baseline: Counter,
): Counter {
  const { decimalSeparator } = useServices().locale;
  const [hoursName, cyclesName] = getCounterFieldNames(baseline.component);
  const hoursText = useWatch({ control: form.control, name: hoursName as Path<Values> });
  const cyclesText = useWatch({ control: form.control, name: cyclesName as Path<Values> });
  return calculateTypedDifference({ hoursText, cyclesText }, baseline, decimalSeparator);
}
