import type { DatePickerProps } from '@/services/date-picker';
import type { ReactNode } from 'react';

export function BrowserDatePicker({ value, colorScheme, onChange }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={value}
      max="9999-12-31"
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{ colorScheme, margin: 16, padding: 12, border: 0, background: 'none', fontSize: 20 }}
    />
  );
}
