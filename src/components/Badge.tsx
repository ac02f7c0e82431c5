import { View } from 'react-native';

import {
  createStyles,
  radii,
  sizes,
  spacing,
  tones,
  useTheme,
  type Tone,
} from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** `sm` is an inline tag beside text. */
  size?: 'sm' | 'md';
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  size = 'md',
}: BadgeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.badge,
        styles[size],
        { backgroundColor: colors[background] },
      ]}
    >
      {icon && <Icon name={icon} size="xs" color={foreground} />}
      <Text
        variant={size === 'sm' ? 'caption' : 'footnote'}
        weight={size === 'sm' ? 'semibold' : 'bold'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  sm: {
    borderRadius: radii.sm,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
  },
  label: { flexShrink: 1 },
  md: { borderRadius: radii.md },
}));
