import { StyleSheet, TextInput } from 'react-native';

import type { CalendarProps, DatePicker } from '../../src/types/adapters';

const ISO_DATE = /^\d{4}-\d{2}-\d{2}$/;

/** A text field: typing a complete `YYYY-MM-DD` selects that day. */
function Calendar(props: CalendarProps) {
  const selectCompleteDate = (text: string) => {
    if (ISO_DATE.test(text) && text >= (props.minimumDate ?? '')) {
      props.onSelect(text);
    }
  };
  return (
    <TextInput
      accessibilityLabel={props.accessibilityLabel}
      autoFocus
      onChangeText={selectCompleteDate}
      placeholder={props.value}
      style={styles.input}
      testID="calendar"
    />
  );
}

export function createFakeDatePicker(): DatePicker {
  return { Calendar };
}

const styles = StyleSheet.create({
  input: { minHeight: 44, padding: 12, backgroundColor: '#F5F5F5' },
});
