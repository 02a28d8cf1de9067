import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { formatCounterDifference, pickCounterFormValues } from '@/domain/counter-differences';
import { COMPONENT_LABELS, type Counter } from '@/domain/counters';
import { formatDecimal } from '@/domain/decimal';
import { formatHours } from '@/domain/duration';
import type { EndValuesFormValues } from '@/domain/end-values-form';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { useServices } from '@/providers/app-context';
import { useTypedDifference } from '../hooks/use-typed-difference';
import { CounterEntryCard } from './CounterEntryCard';

type Props = {
  form: AutosavedForm<EndValuesFormValues>;
  begin: Counter;
  /** begin plus the legs. */
  flown: Counter;
};

function CorrectionNote({ form, flown }: Omit<Props, 'begin'>): ReactNode {
  const { decimalSeparator } = useServices().locale;
  const differenceText = formatCounterDifference(useTypedDifference(form, flown));
  if (flown.component === 'apu') {
    const message = differenceText
      ? `This trip: ${differenceText}`
      : "Type the APU's reading if it ran on this trip.";
    return <Banner message={message} />;
  }
  if (!differenceText) return null;
  return (
    <Banner
      tone="warning"
      message={`Corrected: ${differenceText}`}
      action={{
        label: 'Reset',
        accessibilityLabel: `Reset ${COMPONENT_LABELS[flown.component]}`,
        onPress: () => form.commitValues(pickCounterFormValues([flown], decimalSeparator)),
      }}
    />
  );
}

export function EndingValueCard({ form, begin, flown }: Props): ReactNode {
  const isApu = begin.component === 'apu';
  const beginHours = formatHours(begin.hourTenths);
  const beginCycles = formatDecimal(begin.cycles, 0);
  const flownHours = formatHours(flown.hourTenths - begin.hourTenths);
  const flownCycles = flown.cycles - begin.cycles;
  return (
    <CounterEntryCard
      form={form}
      component={begin.component}
      hoursCaption={isApu ? `Began at ${beginHours}` : `${beginHours} + ${flownHours}`}
      cyclesCaption={isApu ? `Began at ${beginCycles}` : `${beginCycles} + ${flownCycles}`}
    >
      <CorrectionNote form={form} flown={flown} />
    </CounterEntryCard>
  );
}
