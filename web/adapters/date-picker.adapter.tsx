import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../src/components/Button';
import {
  createStyles,
  radii,
  sizes,
  spacing,
  textVariants,
  useTheme,
} from '../../src/libs/theme';
import type { CalendarProps, DatePicker } from '../../src/types/adapters';

/** The input changes with each typed digit, so only Done or Enter selects the date. */
function Calendar(props: CalendarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const selectDate = () => {
    if (inputRef.current?.reportValidity()) {
      props.onSelect(inputRef.current.value);
    }
  };
  const inputStyle = {
    flex: 1,
    minHeight: sizes.field,
    paddingInline: spacing.md,
    border: 'none',
    borderRadius: radii.md,
    font: `${textVariants.callout.fontSize}px system-ui`,
    color: colors.text,
    backgroundColor: colors.surface,
    accentColor: props.accentColor,
    colorScheme: props.colorScheme,
  };
  return (
    <View style={styles.row}>
      <input
        ref={inputRef}
        type="date"
        aria-label={props.accessibilityLabel}
        autoFocus
        required
        min={props.minimumDate}
        max="9999-12-31"
        defaultValue={props.value}
        onKeyDown={({ key }) => {
          if (key === 'Enter') {
            selectDate();
          } else if (key === 'Escape') {
            props.onDismiss();
          }
        }}
        style={inputStyle}
      />
      <Button variant="text" label={t('actions.done')} onPress={selectDate} />
    </View>
  );
}

export const datePicker: DatePicker = { Calendar };

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', gap: spacing.md },
}));
