import { ActivityIndicator } from 'react-native';

import {
  createStyles,
  radii,
  sizes,
  spacing,
  useTheme,
  type ColorName,
} from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'textInverse',
  secondary: 'text',
  destructive: 'textInverse',
  text: 'accentText',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  const isPill = variant !== 'text';
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      {...props}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, isPill && styles.pill, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isPill ? 'md' : 'sm'} color={color} />
      )}
      <Text
        variant={isPill ? 'headline' : 'body'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {
    minHeight: sizes.button,
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  primary: { backgroundColor: colors.text },
  secondary: { borderWidth: sizes.border, borderColor: colors.borderStrong },
  destructive: { backgroundColor: colors.danger },
  text: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
}));
