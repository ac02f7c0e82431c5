import type { ComponentType } from 'react';

export interface CalendarProps {
  /** A day in the device's time zone, as `YYYY-MM-DD`. */
  value: string;
  minimumDate?: string;
  accessibilityLabel: string;
  accentColor: string;
  colorScheme: 'light' | 'dark';
  onSelect(date: string): void;
  onDismiss(): void;
}

export interface DatePicker {
  /**
   * Mount it under the field while the user picks, and unmount it on
   * `onSelect` or `onDismiss`. It draws inline or opens a system dialog.
   */
  Calendar: ComponentType<CalendarProps>;
}
