import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  FieldFrame,
  type FieldFrameProps,
} from '../../../components/FieldFrame';
import { Icon, type IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, sizes, spacing } from '../../../libs/theme';
import { joinLabel } from '../../../libs/utils/text';

interface PickerFieldProps extends FieldFrameProps {
  value: string | undefined;
  placeholder?: string;
  leading?: ReactNode;
  icon?: IconName;
  onPress: () => void;
  /** Shows a clear button in place of `icon`. */
  onClear?: () => void;
}

/** Looks like a `TextField` and opens a picker. */
export function PickerField({
  label,
  value,
  placeholder,
  leading,
  icon = 'chevron-down',
  error,
  hint,
  onPress,
  onClear,
}: PickerFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation('curator');
  const text = value ?? placeholder ?? t('form.choose');
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Touchable
        role="button"
        aria-label={joinLabel(label, text)}
        style={styles.button}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        {leading}
        <Text
          variant="callout"
          color={value ? 'text' : 'textMuted'}
          numberOfLines={2}
          style={styles.value}
        >
          {text}
        </Text>
        {!onClear && <Icon name={icon} color="textMuted" />}
      </Touchable>
      {onClear && (
        <IconButton
          icon="close-circle"
          size="sm"
          color="textMuted"
          label={t('form.clear', { label })}
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createStyles(() => ({
  button: {
    flex: 1,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  value: { flex: 1 },
}));
