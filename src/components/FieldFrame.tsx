import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '../libs/theme';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  error?: string;
  /** Shown under the field while there is no `error`. */
  hint?: string;
}

/** A field's label, box and message. The control in `children` needs its own accessibility label. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused = false,
  children,
}: PropsWithChildren<FieldFrameProps & { isFocused?: boolean }>) {
  const styles = useStyles();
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
        {children}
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
}));
