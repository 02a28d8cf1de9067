import isEqual from 'lodash/isEqual';
import { type ReactNode, useState } from 'react';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { Card } from '@/components/ui/Card';
import { FieldRow } from '@/components/ui/FieldRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { formatDate, getUtcDate } from '@/domain/dates';
import {
  type DateBounds,
  getDateBoundsError,
  getRecentDateBounds,
  OPEN_DATE_BOUNDS,
} from '@/domain/trend-export';
import { useServices } from '@/providers/app-context';

type Props = { bounds: DateBounds; onChange(bounds: DateBounds): void };

export function DateBoundsCard({ bounds, onChange }: Props): ReactNode {
  const { pickDate } = useDialogs();
  const [now] = useState(useServices().getNow);
  const { firstDate, lastDate } = bounds;
  const presets = [
    { label: 'All', value: OPEN_DATE_BOUNDS },
    { label: '30 days', value: getRecentDateBounds(now, 30) },
    { label: '90 days', value: getRecentDateBounds(now, 90) },
  ];

  function pickBound(key: keyof DateBounds, title: string): void {
    pickDate(title, bounds[key] ?? getUtcDate(now), (date) => onChange({ ...bounds, [key]: date }));
  }

  return (
    <Card title="Dates (UTC)">
      <SegmentedControl
        label="Period"
        options={presets}
        value={presets.find((preset) => isEqual(preset.value, bounds))?.value ?? bounds}
        onChange={onChange}
      />
      <FieldRow stacksWhenNarrow>
        <SelectField
          label="From"
          icon="calendar-outline"
          placeholder="First reading"
          value={firstDate && formatDate(firstDate)}
          onPress={() => pickBound('firstDate', 'From')}
        />
        <SelectField
          label="To"
          icon="calendar-outline"
          placeholder="Last reading"
          value={lastDate && formatDate(lastDate)}
          error={getDateBoundsError(bounds)}
          onPress={() => pickBound('lastDate', 'To')}
        />
      </FieldRow>
    </Card>
  );
}
