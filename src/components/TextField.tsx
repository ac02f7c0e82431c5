import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import {
  createStyles,
  radii,
  sizes,
  spacing,
  textVariants,
  useTheme,
} from '../libs/theme';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  error?: string;
  /** Shown under the field while there is no `error`. */
  hint?: string;
  prefix?: string;
  /** A control at the end of the field. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="footnote" weight="semibold">
        {label}
      </Text>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {!!prefix && (
          <Text aria-hidden variant="callout" color="textMuted">
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={scheme}
          {...props}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      {!!message && (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="footnote"
          color={error ? 'danger' : 'textMuted'}
        >
          {message}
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
    gap: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field,
    paddingLeft: 0,
    paddingRight: spacing.md,
    fontSize: textVariants.callout.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: sizes.multilineField,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
