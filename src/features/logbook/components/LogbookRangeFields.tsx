import type { ReactNode } from 'react';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FieldRow } from '@/components/ui/FieldRow';
import { SelectField } from '@/components/ui/SelectField';
import { formatDate, getUtcDate } from '@/domain/dates';
import {
  getLast30Days,
  getPreviousMonth,
  getYearToDate,
  type LogbookRange,
} from '@/domain/logbook';
import { useServices } from '@/providers/app-context';

const PRESETS = [
  { label: 'Last 30 days', getRange: getLast30Days },
  { label: 'Last month', getRange: getPreviousMonth },
  { label: 'This year', getRange: getYearToDate },
];

type Props = { range: LogbookRange; onChange(range: LogbookRange): void };

export function LogbookRangeFields({ range, onChange }: Props): ReactNode {
  const services = useServices();
  const { pickDate } = useDialogs();

  function getFieldProps(name: keyof LogbookRange, label: string) {
    return {
      label,
      value: formatDate(range[name]),
      onPress: () => pickDate(label, range[name], (date) => onChange({ ...range, [name]: date })),
    };
  }

  return (
    <>
      <FieldRow stacksWhenNarrow>
        <SelectField icon="calendar-outline" {...getFieldProps('firstDate', 'First day (UTC)')} />
        <SelectField
          icon="calendar-outline"
          {...getFieldProps('lastDate', 'Last day (UTC)')}
          error={range.lastDate < range.firstDate ? 'Last day is before the first day.' : undefined}
        />
      </FieldRow>
      <ChipRow>
        {PRESETS.map(({ label, getRange }) => (
          <Chip
            key={label}
            label={label}
            onPress={() => onChange(getRange(getUtcDate(services.getNow())))}
          />
        ))}
      </ChipRow>
    </>
  );
}
