import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radii, sizes, spacing } from '../../../libs/theme';
import { joinLabel } from '../../../libs/utils/text';

interface PickerFieldProps {
  label: string;
  value: string | undefined;
  placeholder?: string;
  leading?: ReactNode;
  icon?: IconName;
  error?: string;
  hint?: string;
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
    <View style={styles.field}>
      <Text aria-hidden variant="footnote" weight="semibold">
        {label}
      </Text>
      <View style={[styles.box, !!error && styles.invalid]}>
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
      </View>
      {!!(error ?? hint) && (
        <Text
          role={error ? 'alert' : undefined}
          variant="footnote"
          color={error ? 'danger' : 'textMuted'}
        >
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  button: {
    flex: 1,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  value: { flex: 1 },
}));
