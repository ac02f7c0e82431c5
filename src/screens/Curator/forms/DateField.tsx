import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../libs/hooks/useDependencies';
import { useNow } from '../../../libs/hooks/useDevice';
import { useTheme } from '../../../libs/theme';
import { formatDate } from '../../../libs/utils/time';
import { getDayTime, toCalendarDate, toInstant, type DayEdge } from './dates';
import type { FieldProps } from './fields';
import { PickerField } from './PickerField';

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output,
  string | null
> {
  edge: DayEdge;
  emptyLabel: string;
}

/** Holds an instant, so a value that the curator does not pick again never moves. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  edge,
  emptyLabel,
}: DateFieldProps<Values, Output>) {
  const { Calendar } = useAdapters().datePicker;
  const { colors, scheme } = useTheme();
  const now = useNow();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const dayTime = field.value ? getDayTime(field.value, edge) : null;
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        icon="calendar-blank-outline"
        value={dayTime === null ? undefined : formatDate(dayTime, now)}
        placeholder={emptyLabel}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(!isOpen)}
        onClear={dayTime === null ? undefined : () => field.onChange(null)}
      />
      {isOpen && (
        <Calendar
          value={toCalendarDate(Math.max(dayTime ?? now, now))}
          minimumDate={toCalendarDate(now)}
          accessibilityLabel={label}
          accentColor={colors.accentText}
          colorScheme={scheme}
          onDismiss={() => setIsOpen(false)}
          onSelect={date => {
            setIsOpen(false);
            field.onChange(toInstant(date, edge));
          }}
        />
      )}
    </>
  );
}

export function ExpiryField<Values extends FieldValues, Output>(
  props: Pick<DateFieldProps<Values, Output>, 'control' | 'name'>,
) {
  const { t } = useTranslation('curator');
  return (
    <DateField
      {...props}
      edge="end"
      label={t('fields.expires_at')}
      hint={t('form.expiryHint')}
      emptyLabel={t('form.noExpiry')}
    />
  );
}
