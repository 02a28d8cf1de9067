import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { CalendarDate } from '@/domain/dates';
import { useServices } from '@/providers/app-context';
import { useColors, useColorSchemeName } from '@/theme/theme-context';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Sheet } from './Sheet';

type Props = { title: string; value: CalendarDate; onClose(date: CalendarDate | null): void };

export function DateSheet({ title, value, onClose }: Props): ReactNode {
  const { DatePicker } = useServices();
  const [date, setDate] = useState(value);
  const pickerProps = {
    value: date,
    colorScheme: useColorSchemeName(),
    accentColor: useColors().primary,
    onDismiss: () => onClose(null),
  };

  // Android's picker is a dialog with its own buttons.
  if (Platform.OS === 'android') return <DatePicker {...pickerProps} onChange={onClose} />;
  return (
    <Sheet
      title={title}
      onClose={() => onClose(null)}
      footer={<Button label="Set date" onPress={() => onClose(date)} />}
    >
      <Card style={styles.calendar}>
        <DatePicker {...pickerProps} onChange={setDate} />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignItems: 'center', padding: 0 },
});
