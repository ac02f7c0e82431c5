import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

import type { CalendarProps, DatePicker } from '../types/adapters';

/** A date alone would parse as UTC, which is the previous day in America. */
function parseLocalDate(date: string): Date {
  return new Date(`${date}T00:00:00`);
}

function formatLocalDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

function Calendar({ value, minimumDate, ...props }: CalendarProps) {
  // A new handler resets the day that the user has tapped in Android's dialog.
  const [handlers] = useState({
    onDismiss: props.onDismiss,
    onValueChange: (_event: unknown, date: Date) =>
      props.onSelect(formatLocalDate(date)),
  });
  return (
    <DateTimePicker
      {...handlers}
      accentColor={props.accentColor}
      accessibilityLabel={props.accessibilityLabel}
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      minimumDate={minimumDate ? parseLocalDate(minimumDate) : undefined}
      mode="date"
      themeVariant={props.colorScheme}
      value={parseLocalDate(value)}
    />
  );
}

export const datePicker: DatePicker = { Calendar };
