import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import {
  createStyles,
  sizes,
  spacing,
  textVariants,
  useTheme,
} from '../libs/theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Text } from './Text';

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  prefix?: string;
  /** Starts several lines high. Use it with `multiline`. */
  isTall?: boolean;
  /** A control at the end of the field. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  isTall = false,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused}>
      {!!prefix && (
        <Text aria-hidden variant="callout" color="textMuted">
          {prefix}
        </Text>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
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
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isTall && styles.tall,
        ]}
      />
      {trailing}
    </FieldFrame>
  );
}

const useStyles = createStyles(colors => ({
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
  multiline: { paddingVertical: spacing.md, textAlignVertical: 'top' },
  tall: { minHeight: sizes.multilineField },
}));
