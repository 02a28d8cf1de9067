import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { MINUTES_PER_DAY } from '@/domain/clock-time';
import { formatMonthDay, getUtcDate, getUtcInstant } from '@/domain/dates';
import { type Leg, LEG_TIME_LABELS, listOverlappingLegNumbers } from '@/domain/leg';
import type { LegFormValues } from '@/domain/leg-form';
import { NO_NEXT_DAY, TIME_FIELDS } from '@/domain/typed-leg-times';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { useResolvedLegTimes } from '../hooks/use-resolved-leg-times';
import { describeOverlap } from '../leg-labels';

type Props = { form: AutosavedForm<LegFormValues>; legId: string; tripLegs: Leg[] };

/** The errors of the four times, the next-day notice and the overlap warning. */
export function LegTimeNotices({ form, legId, tripLegs }: Props): ReactNode {
  const { control } = form;
  const { times, nextDayKey, errors } = useResolvedLegTimes(form);
  const date = useWatch({ control, name: 'date' });
  const { errors: fieldErrors } = useFormState({ control, name: Object.values(TIME_FIELDS) });
  // An error waits for the form's validation, so that a half-typed time shows none.
  const shownErrors = errors.filter(({ key }) => fieldErrors[TIME_FIELDS[key]] !== undefined);
  const overlappingLegNumbers = listOverlappingLegNumbers({ id: legId, date, ...times }, tripLegs);
  const nextDate = getUtcDate(getUtcInstant(date, MINUTES_PER_DAY));

  return (
    <>
      {shownErrors.map(({ key, message, nextDayOffer }) => (
        <Banner
          key={key}
          tone="danger"
          message={message}
          action={
            nextDayOffer && { label: 'Next day', onPress: () => form.commitValues(nextDayOffer) }
          }
        />
      ))}
      {nextDayKey && (
        <Banner
          message={`${LEG_TIME_LABELS[nextDayKey]} is after midnight, ${formatMonthDay(nextDate)}.`}
          action={{ label: 'Same day', onPress: () => form.commitValues(NO_NEXT_DAY) }}
        />
      )}
      {overlappingLegNumbers.length > 0 && (
        <Banner
          tone="warning"
          message={`${describeOverlap(overlappingLegNumbers)}. Check the date and times.`}
        />
      )}
    </>
  );
}
