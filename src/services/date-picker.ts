import type { CalendarDate } from '@/domain/dates';

export type DatePickerProps = {
  value: CalendarDate;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange(date: CalendarDate): void;
  /** Called when Android's dialog is dismissed. Elsewhere the picker is an inline calendar. */
  onDismiss(): void;
};
