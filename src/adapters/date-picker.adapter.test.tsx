import { render, screen } from '@testing-library/react-native';

import { datePicker } from './date-picker.adapter';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderCalendar(props) {
  render(<datePicker.Calendar value="2027-03-05" {...props} />);
  return screen.UNSAFE_getByType('DateTimePicker').props;
}

test('the value and the minimum are local midnights', () => {
  const picker = renderCalendar({ minimumDate: '2027-01-10' });

  expect(picker.value).toEqual(new Date(2027, 2, 5));
  expect(picker.minimumDate).toEqual(new Date(2027, 0, 10));
});

test.each([0, 23])('a selection at hour %i reports its local day', hour => {
  const onSelect = jest.fn();
  const picker = renderCalendar({ onSelect });

  picker.onValueChange({}, new Date(2027, 3, 9, hour, 30));

  expect(onSelect).toHaveBeenCalledWith('2027-04-09');
});

test('the picker keeps its handlers when the form renders again', () => {
  const { onDismiss, onValueChange } = renderCalendar({ onDismiss: jest.fn() });

  screen.rerender(
    <datePicker.Calendar value="2027-03-05" onDismiss={jest.fn()} />,
  );

  const picker = screen.UNSAFE_getByType('DateTimePicker').props;
  expect(picker.onDismiss).toBe(onDismiss);
  expect(picker.onValueChange).toBe(onValueChange);
});
