import { useWatch } from 'react-hook-form';
import type { LegFormValues } from '@/domain/leg-form';
import { type ResolvedLegTimes, resolveLegTimes } from '@/domain/typed-leg-times';
import type { AutosavedForm } from '@/hooks/autosaved-form';

/** Re-renders its component on each change to one of the form's times. */
export function useResolvedLegTimes(form: AutosavedForm<LegFormValues>): ResolvedLegTimes {
  const [outTime, offTime, onTime, inTime, nextDayKey, nextDayClockMinutes] = useWatch({
    control: form.control,
    name: ['outTime', 'offTime', 'onTime', 'inTime', 'nextDayKey', 'nextDayClockMinutes'],
  });
  return resolveLegTimes({ outTime, offTime, onTime, inTime, nextDayKey, nextDayClockMinutes });
}
